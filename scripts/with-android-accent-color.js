// CommonJS, because Expo loads a config plugin with require.
const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const name = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name, value }),
  });
}

function addThemeItem(config) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/**
 * A config plugin that colors Android's dialogs, pickers and text selection. The plugin of
 * datetimepicker is no substitute: its styles inherit from the light theme in dark mode too.
 * @param {{light: string, dark: string}} colors
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeItem],
  ]);
};
