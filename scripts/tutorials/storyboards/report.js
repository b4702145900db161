import { PIXEL_RATIO, VIEWPORT } from '../format';

const QUESTIONS = { en: 'Why am I so tired?', de: 'Warum bin ich so müde?' };

const FIRST_PAGE_STYLE = `
  html { background: #8C8481; padding-top: 100px }
  body { min-height: 1000px; padding: 32px 28px; box-sizing: content-box; background: #FFF }
  .details { display: none }`;

/** Opens the report that the printer received, at the pixel size of the other frames. */
async function openReport(page) {
  const { html } = await page.evaluate(() => window.okapiServices.printer.jobs.at(-1));
  const viewport = { width: VIEWPORT.width * PIXEL_RATIO, height: VIEWPORT.height * PIXEL_RATIO };
  const reportPage = await page.context().browser().newPage({ viewport });
  await reportPage.setContent(html);
  await reportPage.addStyleTag({ content: FIRST_PAGE_STYLE });
  return reportPage;
}

export const REPORT = {
  id: 'report',
  steps: {
    async open({ t, findControl, tapControl }) {
      await tapControl(findControl('tab', t('common.tabs.Evaluation')));
      await tapControl(findControl('radio', t('evaluation.dayCount', { count: 90 })));
    },
    async charts({ t, findControl, scrollToControl, captureThumbnail }) {
      const title = t('catalog.modules.pain');
      const name = t('evaluation.chart.summary', { title, text: '' });
      await scrollToControl(findControl('button', name, { isPrefix: true }), { position: 0.27 });
      await captureThumbnail();
    },
    async questions({ t, language, page, findControl, tapControl, typeText }) {
      await tapControl(findControl('button', t('report.options.title')));
      await tapControl(findControl('button', t('report.options.addQuestion')));
      const name = t('report.options.question', { number: '' });
      await typeText(page.getByRole('textbox', { name }).last(), QUESTIONS[language]);
    },
    async exclude({ t, findControl, tapControl }) {
      await tapControl(findControl('switch', t('report.sections.notes.label')));
    },
    async export({ t, page, findControl, tapControl, holdFrame, captureFrame }) {
      await holdFrame(1500);
      await Promise.all([
        page.waitForEvent('popup').then((popup) => popup.close()),
        tapControl(findControl('button', t('report.export'))),
      ]);
      const reportPage = await openReport(page);
      await captureFrame(0, { source: reportPage });
      await reportPage.close();
    },
    async summary({ holdFrame }) {
      await holdFrame(4000);
    },
  },
};
