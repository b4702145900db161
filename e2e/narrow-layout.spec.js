const { launchApp } = require('./scenes/support/playScenes');
const { applyLayout, LAYOUTS, LOCALES } = require('./scenes/support/variants');
const { expect, getRadio, test } = require('./support/preview');

test.use({ locale: LOCALES.de });

test('the date of a dose takes one line at 320 pt', async ({ page }) => {
  const app = await launchApp(page, 'de', { scenario: 'demo' });
  await app.openSetting('settings.medicines');
  await app.press('medicines.otherDose');

  await applyLayout(app, LAYOUTS[320]);

  const dateBox = await page
    .getByRole('button', { name: /^Datum/ })
    .getByText('2027')
    .boundingBox();
  expect(dateBox.height).toBeLessThan(30);
});

test('the selected findings filter stays visible when the text grows', async ({ page }) => {
  const app = await launchApp(page, 'de', { scenario: 'demo' });
  await app.openTab('Findings');
  await app.select('findings.types.other');

  await applyLayout(app, LAYOUTS['320-text200']);

  await expect(getRadio(page, app.t('findings.types.other'))).toBeInViewport({ ratio: 0.99 });
});
