import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/** Returns a function that shows `${textKey}.title` and `${textKey}.message` with an OK button. */
export function useAlert() {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return function showAlert(textKey) {
    return dialogs.choose({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      buttons: [{ id: 'ok', label: t('common.ok') }],
    });
  };
}
