import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/**
 * Asks before the screen is left while hasChanges, by any route: header, gesture or back button.
 * @returns {() => void} Goes back without asking, for use after a save or deletion.
 */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isLeavingRef.current ||
      (await confirmAction({
        title: t('common.leave.title'),
        message: t('common.leave.message'),
        confirmLabel: t('common.leave.discard'),
        cancelLabel: t('common.leave.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
