const HOUR_MILLISECONDS = 3_600_000;

const waitForSpinner = (app) =>
  app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();

const failures = {
  name: 'failures',
  options: { scenario: 'demo' },
  scenes: {
    async 'findings-loading'(app) {
      await app.setDatabaseFaults({ readDelayMilliseconds: HOUR_MILLISECONDS });
      await app.openTab('Findings');
      await waitForSpinner(app);
    },
    async 'evaluation-loading'(app) {
      await app.openTab('Evaluation');
      await waitForSpinner(app);
    },
    async 'entry-loading'(app) {
      await app.openTab('Diary');
      await app.press('diary.home.newEntry');
      await waitForSpinner(app);
    },
    async 'findings-error'(app) {
      await app.reload();
      await app.setDatabaseFaults({ shouldFailReads: true });
      await app.openTab('Findings');
    },
    'evaluation-error': (app) => app.openTab('Evaluation'),
    'home-error': (app) => app.openTab('Diary'),
    'entry-error': (app) => app.press('diary.home.recordToday'),
    async 'draft-not-stored'(app) {
      await app.setDatabaseFaults({ shouldFailReads: false, shouldFailWrites: true });
      await app.press('common.retry');
      await app.select('common.yes');
      await app.waitForText('diary.editor.draftFailed');
    },
    'save-failed-dialog': (app) => app.press('common.save'),
    async crashed(app) {
      await app.reload();
      await app.page.evaluate(() => {
        Object.defineProperty(window.okapiServices.appInfo, 'version', {
          get() {
            throw new Error('appInfo.version throws to crash the Settings screen');
          },
        });
      });
      await app.openTab('Settings');
      await app.waitForText('common.crashed.title');
    },
    async 'open-failed'(app) {
      await app.page.goto('/?storage=broken');
      await app.waitForText('common.openFailed.title');
    },
    async 'newer-diary'(app) {
      await app.setDatabaseFaults({ shouldFailReads: false });
      await app.page.evaluate(async () => {
        const connection = await window.okapiServices.openConnection('okapi.db');
        await connection.execAsync('PRAGMA user_version = 1000');
        await connection.closeAsync();
      });
      await app.press('common.retry');
      await app.waitForText('common.newerDiary.title');
    },
  },
};

module.exports = [failures];
