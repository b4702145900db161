const selectRating = (app, moduleKey, rating) =>
  app.click('radio', `${app.t(`catalog.modules.${moduleKey}`)} ${rating}`);

const diary = {
  name: 'diary',
  options: { scenario: 'demo' },
  unboundedScenes: ['home', 'home-draft', 'home-done', 'search-results'],
  scenes: {
    home: (app) => app.waitForText('diary.home.headline.open'),
    entry: (app) => app.press('diary.home.newEntry'),
    async 'entry-invalid'(app) {
      await selectRating(app, 'pain', 6);
      await app.press('diary.editor.yesterday.repeat');
      await app.fill('catalog.modules.temperature_c', '370');
      await app.press('common.save');
    },
    'entry-discard-dialog': (app) => app.press('diary.editor.discardDraft.label'),
    async 'home-draft'(app) {
      await app.press('common.cancel');
      await app.fill('catalog.modules.temperature_c', '37');
      await app.openTab('Diary');
    },
    async 'home-done'(app) {
      await app.press('diary.home.newEntry');
      await app.press('common.save');
      await app.waitForText('diary.home.headline.done');
    },
    'entry-saved': (app) => app.press('common.yesterday'),
    async calendar(app) {
      await app.openTab('Diary');
      await app.press('diary.calendar.title');
      await app.press('diary.calendar.previousMonth');
    },
    'calendar-month-sheet': (app) => app.press('diary.calendar.chooseMonth'),
    async 'calendar-module-sheet'(app) {
      await app.press('common.close');
      await app.press('diary.calendar.module');
    },
    'calendar-duration': (app) => app.select('catalog.modules.sleep'),
    async search(app) {
      await app.openTab('Diary');
      await app.press('diary.home.search');
    },
    'search-no-match': (app) => app.fill('search.label', 'Zebra', 'searchbox'),
    async 'search-results'(app) {
      await app.select('search.scope.all');
      await app.fill('search.label', { en: 'fever', de: 'Fieber' }[app.language], 'searchbox');
    },
  },
};

const episodes = {
  name: 'episodes',
  options: { scenario: 'demo', now: '2027-01-15T00:30:00+01:00' },
  unboundedScenes: ['ongoing', 'stale', 'ended-toast'],
  scenes: {
    ongoing: (app) => app.press('episodes.start'),
    'another-dialog': (app) => app.press('episodes.another.button'),
    async dose(app) {
      await app.press('episodes.another.count');
      await app.dismissToast();
      await app.press('episodes.medicineTaken');
    },
    async stale(app) {
      await app.page.clock.setSystemTime(new Date('2027-03-01T00:30:00+01:00'));
      await app.reload();
    },
    async 'ended-toast'(app) {
      await app.press('episodes.stale.stillGoing');
      await app.page.evaluate(() => {
        // Drops the toast's dismissal timer, so that every variant shows the toast.
        const { setTimeout } = window;
        window.setTimeout = (callback, delay) => (delay >= 3000 ? 0 : setTimeout(callback, delay));
      });
      await app.press('episodes.end');
    },
  },
};

module.exports = [diary, episodes];
