export function FindingRecovery() {
  return null;
}
