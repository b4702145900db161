const { expect, test } = require('@playwright/test');

const { printPdf, readPdfPages } = require('./support/pdf');
const {
  createCrowdedReport,
  createManyEpisodesReport,
  createSingleEntryReport,
} = require('./support/reportCases');

// iOS prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
const IOS_SCALE = 0.8 / 0.75;
const GERMAN_FILLER = 'Schilddrüsenunterfunktionsbeschwerden am frühen Morgen ';
const FOOTNOTE_ENDS = { en: 'they end a free run.', de: 'unterbrechen die Zeit ohne Episode.' };

const FIT_CASES = [
  { name: 'long German words', filler: GERMAN_FILLER, language: 'de' },
  { name: 'the widest Latin letter', filler: 'W', language: 'en' },
  { name: 'short words', filler: 'nod ', language: 'en' },
  { name: 'ideographs', filler: '痛', language: 'de' },
];

for (const paperSize of ['a4', 'letter']) {
  for (const { name, filler, language } of FIT_CASES) {
    test(`page 1 fits on ${paperSize} with ${name}, in larger type`, async ({ browser }) => {
      const html = createCrowdedReport(filler, { language, paperSize });
      // Stands in for a phone whose font is wider than any that is installed here.
      const styleSheet = 'body { letter-spacing: 0.02em; }';

      const pdf = await printPdf(browser, html, { paperSize, scale: IOS_SCALE, styleSheet });

      const [firstPage] = await readPdfPages(pdf);
      expect(firstPage).toContain(FOOTNOTE_ENDS[language]);
    });
  }
}

test('each medicine that page 1 has no room for is on page 2', async ({ browser }) => {
  const html = createCrowdedReport(GERMAN_FILLER, { paperSize: 'letter' });

  const pages = await readPdfPages(await printPdf(browser, html, { paperSize: 'letter' }));

  const [, shownText, omittedCount] = pages[0].match(/Medicines as of(.*?)(\d+) more on page 2/);
  const [, continuedText] = pages[1].match(/2027 \(continued\)(.*?)Medicine changes/);
  const listNames = (text) => text.match(/M\d+x/g) ?? [];
  expect(listNames(continuedText)).toHaveLength(Number(omittedCount));
  expect(new Set(listNames(shownText + continuedText)).size).toBe(12);
});

test('a single entry prints on two pages', async ({ browser }) => {
  const pdf = await printPdf(browser, createSingleEntryReport(), { paperSize: 'a4' });

  const pages = await readPdfPages(pdf);
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain('1 of 7 days');
});

test('728 episodes are all listed within eight pages', async ({ browser }) => {
  const pdf = await printPdf(browser, createManyEpisodesReport(), { paperSize: 'a4' });

  const pages = await readPdfPages(pdf);
  expect(pages[0]).toContain('728 Episodes');
  expect(pages.join(' ').match(/0\d:10 \(/g)).toHaveLength(728);
  expect(pages.length).toBeLessThanOrEqual(8);
});
