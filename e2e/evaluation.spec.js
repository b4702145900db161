const { printPdf, readPdfPages } = require('./support/pdf');
const { expect, openPreview, test } = require('./support/preview');

async function openEvaluation(page) {
  await openPreview(page, { scenario: 'demo' });
  await page.getByRole('tab', { name: 'Evaluation' }).click();
}

async function exportPdfPages(page, browser) {
  await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Export PDF' }).click(),
  ]);
  const { html, paperSize } = await page.evaluate(() => globalThis.okapiServices.printer.jobs[0]);
  return readPdfPages(await printPdf(browser, html, { paperSize }));
}

test('the 30-day PDF has a one-page summary, then min, mean, max and charts', async ({
  page,
  browser,
}) => {
  await openEvaluation(page);

  const pages = await exportPdfPages(page, browser);

  expect(pages[0]).toContain('16 Dec 2026 – 14 Jan 2027');
  expect(pages[0]).toContain('Familial Mediterranean fever');
  expect(pages[0]).toContain('they end a free run.');
  expect(pages[1]).toContain('Item Min Mean Max Days');
  // A chart's caption, followed by the labels of its two axes.
  expect(pages[1]).toMatch(/Min \d+ · mean [\d.]+ · max \d+ · \d+ days 0 5 10 16 Dec/);
});

test('the PDF follows the options', async ({ page, browser }) => {
  await openEvaluation(page);
  await page.getByRole('button', { name: 'PDF options' }).click();
  await page.getByLabel('Patient name (optional)').fill('<b>Ada</b> & "Co"');
  await page.getByRole('switch', { name: 'Temperature', exact: true }).click();

  const pages = await exportPdfPages(page, browser);

  expect(pages[0]).toContain('<b>Ada</b> & "Co"');
  expect(pages.join(' ')).not.toContain('Temperature');
});

test('a tap at the left edge of a chart shows the first day', async ({ page }) => {
  await openEvaluation(page);

  await page.getByRole('button', { name: /^Chart of Pain:/ }).tap({ position: { x: 38, y: 60 } });

  await expect(page.getByText(/^1\d Dec 2026: \d+/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous value' })).toBeDisabled();
});
