async function addReminder(app, time) {
  await app.press('reminders.add');
  await app.pickDateTime(time);
}

const settings = {
  name: 'settings',
  options: { scenario: 'demo' },
  scenes: {
    list: (app) => app.openTab('Settings'),
    'appearance-sheet': (app) => app.press('settings.appearance'),
    async about(app) {
      await app.press('common.close');
      await app.press('settings.about');
    },
    export: (app) => app.openSetting('settings.export'),
    async 'export-ready'(app) {
      await app.press('export.action');
      await app.waitForText('export.readyFiles');
    },
    'reminders-empty': (app) => app.openSetting('reminders.title'),
    async reminders(app) {
      await addReminder(app, '08:00');
      await addReminder(app, '20:00');
    },
    async 'reminders-denied'(app) {
      await app.page.evaluate(() => window.okapiServices.notifier.setPermission('denied'));
      await app.setLifecycleState('background');
      await app.setLifecycleState('active');
      await app.waitForText('reminders.denied.title');
    },
    async 'no-passcode-dialog'(app) {
      await app.openTab('Settings');
      await app.page.evaluate(() => window.okapiServices.authenticator.setAvailable(false));
      await app.toggle('lock.row.label');
    },
    async lock(app) {
      await app.press('common.ok');
      await app.page.evaluate(() => window.okapiServices.authenticator.setAvailable(true));
      await app.toggle('lock.row.label');
      await app.click('button', 'Recognised');
      await app.reload();
      await app.press('common.cancel');
    },
    async 'lock-failed'(app) {
      await app.press('lock.unlock');
      await app.click('button', 'Not recognised');
    },
  },
};

module.exports = [settings];
