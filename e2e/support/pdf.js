const { extractText, getDocumentProxy } = require('unpdf');

const { REPORT_MARGIN_POINTS } = require('../../constants/report');

/**
 * Prints a report to a real PDF in a new page of browser.
 * @param {{paperSize: 'a4' | 'letter', scale?: number, styleSheet?: string}} options
 */
async function printPdf(browser, html, { paperSize, scale = 1, styleSheet }) {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  if (styleSheet) await page.addStyleTag({ content: styleSheet });
  const length = `${REPORT_MARGIN_POINTS / 72}in`;
  const margin = { top: length, right: length, bottom: length, left: length };
  const pdf = await page.pdf({ format: paperSize, scale, margin });
  await page.close();
  return pdf;
}

/** Returns the text of each page of pdf, with single spaces. */
async function readPdfPages(pdf) {
  const { text } = await extractText(await getDocumentProxy(Uint8Array.from(pdf)));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

module.exports = { printPdf, readPdfPages };
