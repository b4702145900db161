const ITEM_NAMES = { en: 'Itching', de: 'Juckreiz' };

const getLabel = (key, t) => t(`catalog.modules.${key}`);

export const MODULES = {
  id: 'modules',
  steps: {
    async open({ t, findControl, tapControl, captureThumbnail }) {
      await tapControl(findControl('tab', t('common.tabs.Settings')));
      await tapControl(findControl('button', t('settings.modules'), { isPrefix: true }));
      await captureThumbnail({ position: 0.5 });
    },
    async switchOff({ t, findControl, tapControl }) {
      await tapControl(findControl('switch', getLabel('fatigue', t)));
    },
    async reorder({ t, findControl, tapControl }) {
      const label = getLabel('sleep', t);
      await tapControl(findControl('button', t('setup.move.title', { label })));
      await tapControl(findControl('button', t('setup.move.top')));
      await tapControl(findControl('button', t('common.close')));
    },
    async switchOn({ t, findControl, tapControl }) {
      await tapControl(findControl('switch', getLabel('mood', t)));
    },
    async add({ t, language, findControl, tapControl, typeText }) {
      await tapControl(findControl('button', t('setup.list.daily.add')));
      await typeText(findControl('textbox', t('setup.editor.label')), ITEM_NAMES[language]);
    },
    async fieldType({ t, findControl, tapControl }) {
      await tapControl(findControl('radio', t('setup.fieldTypes.boolean.name')));
      await tapControl(findControl('button', t('common.done')));
    },
    async save({ t, language, findControl, scrollToControl, tapControl }) {
      await scrollToControl(findControl('switch', ITEM_NAMES[language]), { position: 0.8 });
      await tapControl(findControl('button', t('common.save')));
    },
  },
};
