export function EpisodeDoses() {
  return null;
}
