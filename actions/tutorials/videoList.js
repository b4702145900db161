import { z } from 'zod/v3';

const videoListSchema = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    durationSec: z.number(),
    url: z.string(),
    thumbnailUrl: z.string(),
  }),
);

// The list is cached beside the videos, so it stays out of backups and is deleted with them.
const getListFileName = (language) => `list-${language}.json`;

/** Returns the server's last list without a request, or [] if none is cached. Never rejects. */
export async function readCachedVideoList({ files }, language) {
  try {
    if (!(await files.exists('videos', getListFileName(language)))) return [];
    const bytes = await files.readBytes('videos', getListFileName(language));
    return videoListSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    console.warn(`The cached video list of language ${language} is unreadable`, error);
    return [];
  }
}

/** Requests the server's list, and caches it. A failed write does not fail the request. */
export async function refreshVideoList({ files, researchApi }, language) {
  const videos = videoListSchema.parse(await researchApi.listTutorials(language));
  await files
    .writeText('videos', getListFileName(language), JSON.stringify(videos))
    .catch((error) => console.warn(`Caching the video list of language ${language} failed`, error));
  return videos;
}
