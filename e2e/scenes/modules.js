const getLabel = (app, moduleKey) => app.t(`catalog.modules.${moduleKey}`);

const modules = {
  name: 'modules',
  options: { scenario: 'demo' },
  scenes: {
    async list(app) {
      await app.openSetting('settings.modules');
      await app.toggle('catalog.modules.sleep');
    },
    'move-sheet': (app) => app.press('setup.move.title', { label: getLabel(app, 'fatigue') }),
    async 'new-scale'(app) {
      await app.press('common.close');
      await app.press('setup.list.daily.add');
    },
    async 'new-choice-invalid'(app) {
      await app.select('setup.fieldTypes.choice.name');
      await app.press('common.done');
    },
    async 'edit-number'(app) {
      await app.discardChanges();
      await app.press('setup.list.edit', { label: getLabel(app, 'temperature_c'), summary: '' });
    },
    async 'rename-dialog'(app) {
      await app.fill('setup.editor.label', { en: 'Fever', de: 'Fieber' }[app.language]);
      await app.press('common.done');
      await app.waitForText('setup.rename.title');
    },
    async 'episode-questions'(app) {
      await app.press('common.cancel');
      await app.discardChanges();
      await app.discardChanges();
      await app.press('settings.episodeQuestions');
    },
    async 'starter-set-dialog'(app) {
      await app.openSetting('settings.modules');
      await app.press('catalog.conditions.familial_mediterranean_fever');
      await app.select('catalog.conditions.dravet_syndrome');
      await app.press('common.save');
      await app.waitForText('setup.condition.offer.title');
    },
  },
};

// The generated diary holds a module of every field type.
const fieldTypes = {
  name: 'field-types',
  options: { scenario: 'month' },
  scenes: {
    entry: (app) => app.press('common.yesterday'),
  },
};

module.exports = [modules, fieldTypes];
