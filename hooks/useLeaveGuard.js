import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the screen is left while hasChanges, by any route: header, gesture or back button.
 * @returns {() => void} Goes back without asking, for use after a save or deletion.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
