// Writes the README's pictures into docs/images. It needs ffmpeg and pdftoppm (poppler-utils).
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { launchApp } = require('../scenes/support/playScenes');
const { printPdf } = require('../support/pdf');
const { expect, test } = require('../support/preview');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');
const MAX_FILE_BYTES = 400_000;
const PALETTE_FILTER = 'split[a][b];[a]palettegen[palette];[b][palette]paletteuse=dither=none';
const ROW_STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: 28px; padding: 28px; background: #e9e5e2 }
  img { width: 390px; padding: 20px 0 14px; border-radius: 32px; background: #fefefe }`;

/** Stores png with a palette of 256 colors. */
function writeOptimizedImage(fileName, png) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-lavfi', PALETTE_FILTER, filePath], {
    input: png,
  });
  expect(fs.statSync(filePath).size).toBeLessThan(MAX_FILE_BYTES);
}

async function composeRow(browser, screenshots) {
  const page = await browser.newPage({ isMobile: false, viewport: { width: 1700, height: 940 } });
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<style>${ROW_STYLE}</style><main>${images.join('')}</main>`);
  return page.getByRole('main').screenshot();
}

test('screens.png', async ({ page, browser }) => {
  const app = await launchApp(page, 'en', { scenario: 'demo' });
  const captureScreen = () => app.waitUntilIdle().then(() => page.screenshot());

  const home = await captureScreen();
  await app.openTab('Findings');
  const findings = await captureScreen();

  await app.openTab('Evaluation');
  await page.getByRole('heading', { name: 'Pain', exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '20px';
    heading.scrollIntoView();
  });
  const evaluation = await captureScreen();

  // The editor comes last, since its draft would show in the other screens.
  await app.openTab('Diary');
  await app.press('diary.home.newEntry');
  await app.click('radio', 'Pain 6');
  await page.getByLabel('Sleep, hours').fill('7');
  await page.getByLabel('Sleep, minutes').fill('30');
  await app.select('common.yes');
  const editor = await captureScreen();

  const screenshots = [home, editor, findings, evaluation];
  writeOptimizedImage('screens.png', await composeRow(browser, screenshots));
});

test('report.png', async ({ page, browser }) => {
  const app = await launchApp(page, 'en', { scenario: 'demo' });
  await app.openTab('Evaluation');
  await app.select('evaluation.dayCount', { count: 90 });
  await Promise.all([page.waitForEvent('popup'), app.press('report.export')]);
  const { html, paperSize } = await page.evaluate(() => window.okapiServices.printer.jobs[0]);
  const pdf = await printPdf(browser, html, { paperSize });

  const png = execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '150', '-'], { input: pdf });
  writeOptimizedImage('report.png', png);
});
