const { API_URL } = require('../support/environment');
const { readSavedBackup } = require('./support/uploads');

const UPLOAD_URL = `${API_URL}/research/batches`;

const research = {
  name: 'research',
  options: { scenario: 'demo' },
  unboundedScenes: ['shared', 'shared-raw'],
  scenes: {
    off: (app) => app.openSetting('settings.research'),
    async 'consent-unchecked'(app) {
      await app.press('research.off.action');
      await app.press('research.consent.accept');
    },
    'birth-year-sheet': (app) => app.press('research.birthYear'),
    async offline(app) {
      await app.click('radio', '1980');
      await app.check('research.consent.history');
      await app.check('research.consent.agreement');
      await app.page.context().setOffline(true);
      await app.press('research.consent.accept');
      await app.waitForText('research.status.queued.title');
    },
    async failed(app) {
      await app.page.route(UPLOAD_URL, (route) => route.fulfill({ status: 400, json: {} }));
      await app.page.context().setOffline(false);
      await app.waitForText('research.status.failed.title');
    },
    async sent(app) {
      await app.page.unroute(UPLOAD_URL);
      await app.press('research.status.failed.action');
      await app.waitForText('research.status.sent.title');
    },
    shared: (app) => app.press('research.shared.link'),
    'shared-raw': (app) => app.select('research.shared.raw'),
    async paused(app) {
      await app.openSetting('settings.backup');
      await app.toggle('backup.usePassword');
      await app.press('backup.save');
      await app.waitForText('backup.saved.title');
      await app.openSetting('settings.restore');
      await app.chooseFiles('backup.restore.chooseFile', await readSavedBackup(app.page));
      await app.press('backup.restore.action');
      await app.press('backup.restore.confirm.action');
      await app.waitForText('backup.restore.done');
      await app.openSetting('settings.research');
      await app.waitForText('research.status.paused.title');
    },
    async 'key-missing'(app) {
      await app.page.evaluate(() => localStorage.clear());
      await app.reload();
      await app.openSetting('settings.research');
      await app.waitForText('research.status.needsConsent.title');
    },
    async 'shared-empty'(app) {
      await app.press('research.status.needsConsent.action');
      await app.check('research.consent.agreement');
      await app.press('research.consent.accept');
      await app.press('research.shared.link');
    },
    async 'withdraw-dialog'(app) {
      await app.press('common.back');
      await app.press('research.withdrawal.action');
    },
    async 'withdrawal-pending'(app) {
      await app.page.context().setOffline(true);
      await app.press('research.withdrawal.action');
      await app.waitForText('research.withdrawal.pendingTitle');
    },
  },
};

module.exports = [research];
