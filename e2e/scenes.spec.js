const { AxeBuilder } = require('@axe-core/playwright');

const { de } = require('../i18n/de');
const { SCENE_GROUPS } = require('./scenes');
const { findLayoutFaults } = require('./scenes/support/findLayoutFaults');
const { playScenes } = require('./scenes/support/playScenes');
const { applyColorScheme, applyLayout, LAYOUTS, LOCALES } = require('./scenes/support/variants');
const { expect, test } = require('./support/preview');

// These rules concern a web page: its outline, and scrolling it with the Tab and arrow keys.
const DOCUMENT_RULES = [
  'landmark-one-main',
  'page-has-heading-one',
  'region',
  'scrollable-region-focusable',
];
const RETRY_DELAY_MILLISECONDS = 500;
const CONTRAST_OPTIONS = { runOnly: ['color-contrast'] };
const FULL_OPTIONS = {
  rules: Object.fromEntries(DOCUMENT_RULES.map((ruleId) => [ruleId, { enabled: false }])),
};

async function listViolations(page, axeOptions) {
  const { violations } = await new AxeBuilder({ page })
    .options({ ...axeOptions, resultTypes: ['violations'] })
    // The default mode opens a further page for each run, to reach frames, and the app has none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Sliders and charts take their width from onLayout, which can lag behind a resize. */
async function listLayoutFaults(page, retryCount = 3) {
  const faults = await page.evaluate(findLayoutFaults, Object.keys(de));
  if (faults.length === 0 || retryCount === 0) return faults;
  await page.waitForTimeout(RETRY_DELAY_MILLISECONDS);
  return listLayoutFaults(page, retryCount - 1);
}

/** Leaves the page in the other color scheme, which saves a switch for each scene. */
async function listFaults(app) {
  const { page } = app;
  await applyLayout(app, LAYOUTS['320-text200']);
  const faults = await listLayoutFaults(page);

  await applyLayout(app, LAYOUTS[320]);
  faults.push(...(await listLayoutFaults(page)), ...(await listViolations(page, FULL_OPTIONS)));

  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await applyColorScheme(app, isDark ? 'light' : 'dark');
  faults.push(...(await listViolations(page, CONTRAST_OPTIONS)));
  return [...new Set(faults)];
}

// German has the longer texts, and a missing key shows in either language.
test.use({ locale: LOCALES.de, trace: 'off' });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const group of SCENE_GROUPS) {
  test(`the ${group.name} scenes are accessible, translated and fit 320 pt`, async ({ page }) => {
    const sceneNames = Object.keys(group.scenes);
    const faults = [];
    await playScenes(page, { group, language: 'de', sceneNames }, async (app, sceneName) => {
      faults.push(...(await listFaults(app)).map((fault) => `${sceneName}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}
