const { AxeBuilder } = require('@axe-core/playwright');

const { de } = require('../i18n/de');
const { SCENE_GROUPS } = require('./scenes');
const { findLayoutFaults } = require('./scenes/support/findLayoutFaults');
const { playScenes } = require('./scenes/support/playScenes');
const { applyColorScheme, applyLayout, LAYOUTS, LOCALES } = require('./scenes/support/variants');
const { expect, test } = require('./support/preview');

// These rules describe the outline of a web page, which a phone screen does not have.
const DOCUMENT_RULES = ['landmark-one-main', 'page-has-heading-one', 'region'];

async function listViolations(axeBuilder) {
  // The default mode opens a further page for each run, to reach frames, and the app has none.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

async function listFaults(app) {
  const { page } = app;
  const findFaults = () => page.evaluate(findLayoutFaults, Object.keys(de));

  await applyLayout(app, LAYOUTS['320-text200']);
  const largeTextFaults = await findFaults();
  // axe skips the contrast of text that is scrolled out of view.
  await applyLayout(app, { ...LAYOUTS[320], height: 1600 });
  const faults = [...largeTextFaults, ...(await findFaults())];
  faults.push(...(await listViolations(new AxeBuilder({ page }).disableRules(DOCUMENT_RULES))));
  await applyColorScheme(app, 'dark');
  faults.push(...(await listViolations(new AxeBuilder({ page }).withRules('color-contrast'))));
  await applyColorScheme(app, 'light');
  return faults;
}

// German has the longer texts, and a missing key shows in either language.
test.use({ locale: LOCALES.de, trace: 'off' });
test.describe.configure({ mode: 'parallel', timeout: 300_000 });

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
