import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, clampScale } from '../../lib/findings/photoZoom';

const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 60;

/**
 * Pinch, pan and double-tap zoom. At scale 1, a horizontal swipe calls onSwipe with 1 for the
 * next photo or -1 for the previous one.
 */
export function usePhotoZoom(onSwipe) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampView({ scale, x, y }) {
    'worklet';
    const { width, height } = frame.get();
    return { scale, x: clampOffset(x, scale, width), y: clampOffset(y, scale, height) };
  }

  /** Returns the view scaled by factor around a point of the frame, by default its center. */
  function scaleView(factor, point) {
    'worklet';
    const { scale, x, y } = view.get();
    const ratio = clampScale(scale * factor) / scale;
    const pivotX = point ? point.x - frame.get().width / 2 : 0;
    const pivotY = point ? point.y - frame.get().height / 2 : 0;
    return clampView({
      scale: clampScale(scale * factor),
      x: pivotX + (x - pivotX) * ratio,
      y: pivotY + (y - pivotY) * ratio,
    });
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    view.set(scaleView(event.scaleChange, { x: event.focalX, y: event.focalY }));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(clampView({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && view.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      view.set(withTiming(scaleView(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, { x, y })));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    handleLayout: ({ nativeEvent }) => frame.set(nativeEvent.layout),
    zoomBy: (factor) => view.set(withTiming(scaleView(factor))),
    resetZoom: () => view.set({ scale: 1, x: 0, y: 0 }),
  };
}
