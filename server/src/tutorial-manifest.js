import { access, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { tutorialManifestSchema } from './schemas/tutorial.js';

/** Reads tutorials.json. Rejects if it is invalid or names a file that does not exist. */
export async function readTutorialManifest(mediaDirectory) {
  const manifestPath = join(mediaDirectory, 'tutorials.json');
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  const { data: tutorials, error } = tutorialManifestSchema.safeParse(manifest);
  if (error) throw new Error(`${manifestPath} is invalid:\n${z.prettifyError(error)}`);

  const fileNames = tutorials.flatMap((tutorial) => [tutorial.videoFile, tutorial.thumbnailFile]);
  await Promise.all(fileNames.map((fileName) => access(join(mediaDirectory, fileName))));
  return tutorials;
}
