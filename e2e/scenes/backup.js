const { createUpload, readSavedBackup } = require('./support/uploads');

const PASSWORD = 'striped forest giraffe';

/** Suspends the first key derivation at 40% until window.resumeKeyDerivation is called. */
function suspendKeyDerivation() {
  const key = new Uint8Array(32);
  const resumption = new Promise((resolve) => (window.resumeKeyDerivation = resolve));
  window.okapiServices.cipher.deriveKey = async (password, salt, cost, onProgress) => {
    onProgress(0.4);
    await resumption;
    return key.map((_, index) => password.charCodeAt(index));
  };
}

const backup = {
  name: 'backup',
  options: { scenario: 'demo' },
  scenes: {
    async 'form-invalid'(app) {
      await app.openSetting('settings.backup');
      await app.page.getByLabel(app.t('backup.password'), { exact: true }).fill(PASSWORD);
      await app.press('backup.save');
    },
    async progress(app) {
      await app.page.evaluate(suspendKeyDerivation);
      await app.page.getByLabel(app.t('backup.repeatPassword'), { exact: true }).fill(PASSWORD);
      await app.press('backup.save');
      await app.waitForText('backup.progress.steps.key');
    },
    async saved(app) {
      await app.page.evaluate(() => window.resumeKeyDerivation());
      await app.waitForText('backup.saved.title');
    },
    restore: (app) => app.openSetting('settings.restore'),
    async 'restore-refused'(app) {
      await app.chooseFiles('backup.restore.chooseFile', createUpload('a.csv', 'date,pain\n'));
      await app.waitForText('backup.restore.refusals.notBackup.title');
    },
    async 'restore-wrong-password'(app) {
      await app.chooseFiles('backup.restore.chooseFile', await readSavedBackup(app.page));
      await app.fill('backup.restore.passwordLabel', 'wrong password');
      await app.press('backup.restore.open');
      await app.waitForText('backup.restore.wrongPassword');
    },
    async 'restore-review'(app) {
      await app.fill('backup.restore.passwordLabel', PASSWORD);
      await app.press('backup.restore.open');
      await app.waitForText('backup.restore.contents');
    },
    async 'delete-all'(app) {
      await app.reload();
      await app.openSetting('settings.deleteAll');
      await app.press('deletion.action');
    },
  },
};

module.exports = [backup];
