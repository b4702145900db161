const PHOTO_PATH = require.resolve('../../assets/icons/icon.png');

const findings = {
  name: 'findings',
  options: { scenario: 'demo' },
  unboundedScenes: ['list'],
  scenes: {
    list: (app) => app.openTab('Findings'),
    episode: (app) => app.click('button', new RegExp(`, ${app.t('findings.types.episode')},`)),
    'delete-dialog': (app) => app.press('findings.editor.delete'),
    async 'lab-result'(app) {
      await app.press('common.cancel');
      await app.openTab('Findings');
      await app.click('button', /CRP 12/);
      await app.chooseFiles('findings.photos.choose', PHOTO_PATH);
      await app.waitForText('findings.photos.count', { count: 2, max: 5 });
    },
    'photo-viewer': (app) => app.press('findings.photos.photo', { number: 1, total: 2 }),
    async 'leave-dialog'(app) {
      await app.press('common.back');
      await app.press('common.back');
    },
    async 'new-episode'(app) {
      await app.press('common.leave.discard');
      await app.press('findings.add');
    },
    async 'new-lab-invalid'(app) {
      await app.select('findings.types.lab');
      await app.fill('findings.editor.title', '');
      await app.press('labs.add');
      await app.fill('labs.result', '12');
      await app.press('common.save');
    },
    async recovered(app) {
      // The editor stores its draft when the app leaves the foreground.
      await app.setLifecycleState('background');
      await app.reload();
      await app.waitForText('findings.editor.recovered');
    },
    async 'camera-denied'(app) {
      await app.discardChanges();
      await app.page.evaluate(() => window.okapiServices.photoPicker.setPermission('denied'));
      await app.openTab('Findings');
      await app.select('findings.types.visit');
      await app.press('findings.add');
    },
    async 'filter-no-match'(app) {
      await app.openTab('Findings');
      await app.select('findings.types.other');
      await app.click('button', new RegExp(`, ${app.t('findings.types.other')},`));
      await app.press('findings.editor.delete');
      await app.press('common.delete');
      await app.waitForText('findings.noMatch.other');
    },
    async 'photo-missing'(app) {
      await app.page.evaluate(() => caches.delete('okapi-files'));
      await app.reload();
      await app.openTab('Findings');
      await app.click('button', /CRP 12/);
      await app.waitForText('findings.photos.missing');
    },
    'photo-missing-viewer': (app) => app.press('findings.photos.photo', { number: 1, total: 1 }),
  },
};

module.exports = [findings];
