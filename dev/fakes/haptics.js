export function createFakeHaptics() {
  const signals = [];
  return {
    signalSelection: () => void signals.push('selection'),
    signalSuccess: () => void signals.push('success'),

    signals,
  };
}
