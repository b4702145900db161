import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left while hasChanges, by any route: header, gesture or back button.
 * @returns {(action?: object) => void} Dispatches a navigation action, by default going back,
 *   without asking. For use after a save or deletion.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen(action = CommonActions.goBack()) {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.dispatch(action);
  };
}
