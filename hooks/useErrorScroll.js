import { useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP } from '../constants/theme';

/**
 * Scrolls a form to an invalid field. trackLayout(...pathPrefixes) returns the onLayout handler
 * of the direct child of the scroll view that holds the fields with those path prefixes.
 */
export function useErrorScroll() {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  function trackLayout(...pathPrefixes) {
    return ({ nativeEvent }) =>
      pathPrefixes.forEach((prefix) => offsetsRef.current.set(prefix, nativeEvent.layout.y));
  }

  async function scrollToField(fieldPath) {
    // A field has no offset if it is the first one, or before its first layout.
    const [, offset = 0] =
      [...offsetsRef.current].find(([prefix]) => `${fieldPath}.`.startsWith(`${prefix}.`)) ?? [];
    // While the keyboard closes, KeyboardAwareScrollView overrides any other scroll.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({ y: Math.max(offset - CARD_GAP, 0), animated: !isMotionReduced });
  }

  return { scrollRef, trackLayout, scrollToField };
}
