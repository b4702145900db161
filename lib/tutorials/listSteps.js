/** Returns a shipped tutorial's written steps, which are also the captions of its video. */
export function listSteps(id, t) {
  const textsByKey = t(`tutorials.videos.${id}.steps`, { returnObjects: true });
  return Object.entries(textsByKey).map(([key, text]) => ({ key, text }));
}
