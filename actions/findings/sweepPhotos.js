import { listAttachmentFileNames } from '../../db/findingChildren';
import { getFindingDraft } from '../../db/findingDrafts';

/** Removes every photo file that neither an attachment nor the draft refers to. */
export async function sweepPhotos({ database, files }) {
  // The directory is listed first. attachPhotos names a file in the draft before it creates it,
  // so a photo that is added during the sweep is either not listed or already referenced.
  const fileNames = await files.list('photos');
  if (fileNames.length === 0) return;

  const referencedNames = await database.read(async (connection) => {
    const draft = await getFindingDraft(connection);
    const draftNames = draft?.attachments.map((attachment) => attachment.fileName) ?? [];
    return new Set([...(await listAttachmentFileNames(connection)), ...draftNames]);
  });
  for (const fileName of fileNames) {
    if (!referencedNames.has(fileName)) await files.remove('photos', fileName);
  }
}
