export function EpisodeSection() {
  return null;
}
