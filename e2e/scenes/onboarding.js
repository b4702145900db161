const onboarding = {
  name: 'onboarding',
  scenes: {
    welcome: (app) => app.waitForText('setup.welcome.title'),
    overview: (app) => app.press('common.continue'),
    mode: (app) => app.press('common.continue'),
    condition: (app) => app.press('common.continue'),
    'condition-other': (app) => app.select('catalog.conditions.other'),
    async modules(app) {
      await app.select('catalog.conditions.hereditary_angioedema');
      await app.press('common.continue');
    },
    async 'home-empty'(app) {
      await app.press('common.save');
      await app.waitForText('diary.home.empty');
    },
    'calendar-empty': (app) => app.press('diary.calendar.title'),
    'findings-empty': (app) => app.openTab('Findings'),
    'evaluation-empty': (app) => app.openTab('Evaluation'),
    'medicines-empty': (app) => app.openSetting('settings.medicines'),
    async 'entry-without-answer'(app) {
      await app.openTab('Diary');
      await app.press('diary.home.newEntry');
      await app.press('common.save');
    },
    async 'home-reminder-offer'(app) {
      await app.select('common.yes');
      await app.press('common.save');
      await app.waitForText('reminders.offer.title');
    },
    'evaluation-one-day': (app) => app.openTab('Evaluation'),
  },
};

module.exports = [onboarding];
