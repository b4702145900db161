export function createFakeAppearance() {
  const appearance = {
    setColorScheme(colorScheme) {
      appearance.colorScheme = colorScheme;
    },

    colorScheme: 'system',
  };
  return appearance;
}
