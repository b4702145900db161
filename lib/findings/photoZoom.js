// These functions run in gesture callbacks on the UI thread.

const MAX_PHOTO_SCALE = 8;

export function clampScale(scale) {
  'worklet';
  return Math.min(Math.max(scale, 1), MAX_PHOTO_SCALE);
}

/** Limits a translation, so that the scaled frame still covers a frame of frameLength. */
export function clampOffset(offset, scale, frameLength) {
  'worklet';
  const limit = (frameLength * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}
