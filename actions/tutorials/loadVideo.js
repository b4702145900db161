import { filterVideoFileNames, getVideoFileName } from '../../lib/tutorials/videoFileNames';
import { readCachedVideoList, refreshVideoList } from './videoList';

/** @typedef {{fileName: string} | {failure: 'offline' | 'server' | 'unlisted' | 'download'}} Result */

async function classifyFailure({ connectivity }, failureIfConnected, error) {
  console.warn(`Loading a video failed with ${failureIfConnected}`, error);
  return { failure: (await connectivity.isConnected()) ? failureIfConnected : 'offline' };
}

/** @returns {Promise<Result>} */
async function downloadVideo(services, id, language) {
  if (!(await services.connectivity.isConnected())) return { failure: 'offline' };

  let videos;
  try {
    videos = await refreshVideoList(services, language);
  } catch (error) {
    return classifyFailure(services, 'server', error);
  }

  const video = videos.find((candidate) => candidate.id === id);
  if (!video) return { failure: 'unlisted' };

  const fileName = getVideoFileName(video, language);
  try {
    await services.files.download(video.url, 'videos', fileName);
    return { fileName };
  } catch (error) {
    return classifyFailure(services, 'download', error);
  }
}

/**
 * Provides a video in the 'videos' directory. It makes no request if the cached file is the latest
 * known version, and falls back to an older version if the download fails.
 * @returns {Promise<Result>}
 */
export async function loadVideo(services, id, language) {
  const { files } = services;
  const cachedNames = filterVideoFileNames(await files.list('videos'), id, language);
  const knownVideo = (await readCachedVideoList(services, language)).find(
    (video) => video.id === id,
  );
  const currentName = cachedNames.find(
    (name) => !knownVideo || name === getVideoFileName(knownVideo, language),
  );
  if (currentName) return { fileName: currentName };

  const result = await downloadVideo(services, id, language);
  if (result.failure) return cachedNames.length > 0 ? { fileName: cachedNames[0] } : result;

  const outdatedNames = cachedNames.filter((name) => name !== result.fileName);
  for (const name of outdatedNames) await files.remove('videos', name);
  return result;
}
