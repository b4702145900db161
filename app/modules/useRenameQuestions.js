import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getModuleLabel } from '../../lib/modules/describeModule';
import { findAmbiguousRenames } from '../../lib/modules/editModule';

/**
 * Returns a function that asks whether each rename keeps its meaning. It resolves to the decisions
 * that editModule takes, or to null when a dialog was cancelled.
 */
export function useRenameQuestions() {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  async function askQuestion(textKey, labels) {
    const buttonId = await dialogs.choose({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, labels),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'new', label: t(`${textKey}.new`) },
        { id: 'same', label: t(`${textKey}.same`) },
      ],
    });
    return buttonId ?? 'cancel';
  }

  return async function askRenameQuestions(setup, original, fields) {
    const { isLabelRenamed, renamedOptions } = findAmbiguousRenames(setup, original, fields, t);
    if (isLabelRenamed) {
      const labels = { label: fields.label, previousLabel: getModuleLabel(original, t) };
      const answer = await askQuestion('setup.rename', labels);
      if (answer === 'cancel') return null;
      if (answer === 'new') return { isNewModule: true };
    }

    const newOptionCodes = [];
    for (const { code, ...labels } of renamedOptions) {
      const answer = await askQuestion('setup.renameOption', labels);
      if (answer === 'cancel') return null;
      if (answer === 'new') newOptionCodes.push(code);
    }
    return { newOptionCodes };
  };
}
