/**
 * @typedef {object} Tutorial
 * @property {string} id
 * @property {string} title
 * @property {number} durationSec
 * @property {import('expo-image').ImageProps['source']} thumbnail
 * @property {string[]} steps Empty for a video that is newer than the app.
 */

/**
 * Updates the shipped tutorials from the server's list, and appends the server's other videos.
 * A shipped tutorial that the server no longer lists stays, because its steps still apply.
 * @param {Tutorial[]} shippedTutorials
 * @param {import('../../api/schema').components['schemas']['TutorialVideo'][]} serverVideos
 * @returns {Tutorial[]}
 */
export function mergeTutorials(shippedTutorials, serverVideos, { allowsRemoteThumbnails }) {
  const tutorialsById = new Map(shippedTutorials.map((tutorial) => [tutorial.id, tutorial]));
  for (const { id, title, durationSec, thumbnailUrl } of serverVideos) {
    const thumbnail = allowsRemoteThumbnails ? { uri: thumbnailUrl } : null;
    tutorialsById.set(id, {
      thumbnail,
      steps: [],
      ...tutorialsById.get(id),
      id,
      title,
      durationSec,
    });
  }
  return [...tutorialsById.values()];
}
