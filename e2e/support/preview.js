const fs = require('node:fs/promises');

const { test: baseTest, expect } = require('@playwright/test');

const { API_URL } = require('./environment');

/** Playwright's test, which also fails on an uncaught error in the page. */
const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Opens the preview with a running clock.
 * @param {object} [options] now, and the query parameters of dev/applyPreviewOptions.js.
 */
async function openPreview(page, { now = '2027-01-14T10:00:00+01:00', ...parameters } = {}) {
  await page.clock.setSystemTime(new Date(now));
  await page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, ...parameters })}`);
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

function pressDialogButton(page, name) {
  return getButton(page.getByTestId('dialog'), name).click();
}

/** Confirms value, as YYYY-MM-DD or HH:mm, in the open date or time picker. */
async function pickDateTime(page, value) {
  const picker = page.getByTestId('date-time-picker');
  await picker.getByLabel('Picker value').fill(value);
  await picker.getByRole('button', { name: 'OK' }).click();
}

/** Scrolls the entry editor down, half a screen at a time, until locator is in view. */
async function scrollToField(page, locator) {
  await expect(async () => {
    await page.getByTestId('entry-fields').evaluate((list) => (list.scrollTop += 350));
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

/** Clicks locator, and returns the file that the share sheet receives. */
async function receiveSharedFile(page, locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), locator.click()]);
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

/** Clicks locator, and answers the photo or document picker with paths or buffers. */
async function chooseFiles(page, locator, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
  await chooser.setFiles(files);
}

module.exports = {
  test,
  expect,
  openPreview,
  getButton,
  getRadio,
  pressDialogButton,
  pickDateTime,
  scrollToField,
  receiveSharedFile,
  chooseFiles,
};
