const evaluation = {
  name: 'evaluation',
  options: { scenario: 'demo' },
  scenes: {
    month: (app) => app.openTab('Evaluation'),
    async 'week-selected-value'(app) {
      await app.select('evaluation.dayCount', { count: 7 });
      const title = app.t('catalog.modules.pain');
      await app.press('evaluation.chart.summary', { title, text: '' });
    },
    async 'half-year'(app) {
      await app.select('evaluation.range.custom');
      await app.select('evaluation.range.months', { monthCount: 6 });
    },
    'report-options': (app) => app.press('report.options.title'),
    async 'export-failed-dialog'(app) {
      await app.page.evaluate(() => {
        window.okapiServices.printer.printToFile = () => Promise.reject(new Error('ENOSPC'));
      });
      await app.press('report.export');
      await app.waitForText('report.failed.title');
    },
    async exporting(app) {
      await app.press('common.ok');
      await app.page.evaluate(() => {
        window.okapiServices.printer.printToFile = () => new Promise(() => {});
      });
      await app.press('report.export');
      await app.waitForText('report.steps.printing');
    },
  },
};

module.exports = [evaluation];
