const {
  expect,
  getButton,
  getRadio,
  openPreview,
  scrollToField,
  test,
} = require('./support/preview');

test.describe('an entry of 30 modules', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { scenario: 'month' });
    await getButton(page, 'New entry').click();
  });

  test('keeps the answer of a field that was scrolled far out of view', async ({ page }) => {
    const answer = getRadio(page, 'Nausea 7');
    await scrollToField(page, answer);
    await answer.click();
    await page.getByLabel('Sleep, hours').fill('7');
    await expect(answer).not.toBeAttached();

    await scrollToField(page, answer);

    await expect(answer).toBeChecked();
  });

  test('scrolls to an invalid field of a draft that has not been mounted', async ({ page }) => {
    const input = page.getByLabel('Joints that slipped', { exact: true });
    await scrollToField(page, input);
    await input.fill('7,2,5');
    await getButton(page, 'Back').click();
    await getButton(page, 'New entry').click();

    await getButton(page, 'Save').click();

    await expect(input).toBeInViewport();
  });
});
