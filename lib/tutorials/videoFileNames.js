// IDs and URLs come from the server, and must not form a path or contain the separator.
const sanitizeSegment = (text) => text.replace(/[^\w-]/g, '_');

const getPrefix = (id, language) => `${sanitizeSegment(id)}.${language}.`;

/** The server renames a changed video, so the URL's last segment identifies the version. */
export function getVideoFileName({ id, url }, language) {
  const [path] = url.split('?');
  return `${getPrefix(id, language)}${sanitizeSegment(path.split('/').at(-1))}.mp4`;
}

/** Returns the elements of fileNames that are a version of this video. */
export function filterVideoFileNames(fileNames, id, language) {
  return fileNames.filter((fileName) => fileName.startsWith(getPrefix(id, language)));
}
