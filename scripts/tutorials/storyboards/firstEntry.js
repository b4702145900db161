const NOTES = { en: 'Better after a short walk.', de: 'Nach dem Spaziergang besser.' };

const getLabel = (key, t) => t(`catalog.modules.${key}`);

export const FIRST_ENTRY = {
  id: 'first-entry',
  steps: {
    async open({ t, findControl, tapControl }) {
      await tapControl(findControl('button', t('diary.home.newEntry')));
    },
    async scale({ t, findControl, tapControl, captureThumbnail }) {
      await tapControl(findControl('radio', `${getLabel('pain', t)} 4`));
      await captureThumbnail();
      await tapControl(findControl('radio', `${getLabel('fatigue', t)} 6`));
    },
    async skip({ t, findControl, tapControl }) {
      const group = findControl('radiogroup', getLabel('medication_taken', t));
      await tapControl(group.getByRole('radio', { name: t('common.yes') }));
    },
    async draft({ t, findControl, tapControl }) {
      await tapControl(findControl('button', t('common.back')));
    },
    async note({ t, language, findControl, tapControl, typeText }) {
      await tapControl(findControl('button', t('diary.home.newEntry')));
      await typeText(findControl('textbox', t('diary.editor.note')), NOTES[language]);
    },
    async save({ t, findControl, tapControl }) {
      await tapControl(findControl('button', t('common.save')));
    },
    async pastDay({ language, page, tapControl }) {
      const weekday = new Date('2027-01-11T12:00').toLocaleDateString(language, {
        weekday: 'long',
      });
      await tapControl(page.getByRole('button', { name: weekday }).first());
    },
  },
};
