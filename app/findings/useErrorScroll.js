import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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

  function scrollToField(fieldPath) {
    const [, y = 0] =
      [...offsetsRef.current].find(([prefix]) => `${fieldPath}.`.startsWith(`${prefix}.`)) ?? [];
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollRef, trackLayout, scrollToField };
}
