const LOCALES = { en: 'en-GB', de: 'de-DE' };
const COLOR_SCHEMES = ['light', 'dark'];

const LAYOUTS = {
  390: { width: 390, height: 844, fontScale: 1 },
  320: { width: 320, height: 640, fontScale: 1 },
  '390-text200': { width: 390, height: 844, fontScale: 2 },
  '320-text200': { width: 320, height: 640, fontScale: 2 },
};

async function applyLayout(app, { width, height, fontScale }) {
  await app.page.setViewportSize({ width, height });
  await app.page.evaluate((scale) => window.setFontScale(scale), fontScale);
  await app.waitUntilIdle();
}

async function applyColorScheme(app, colorScheme) {
  await app.page.emulateMedia({ colorScheme });
  await app.waitUntilIdle();
}

module.exports = { applyColorScheme, applyLayout, COLOR_SCHEMES, LAYOUTS, LOCALES };
