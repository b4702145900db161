/** Sizes are in CSS pixels. A video frame is the caption band above the viewport. */
export const VIEWPORT = { width: 390, height: 640 };
export const CAPTION_HEIGHT = 136;
export const PIXEL_RATIO = 2;

/** Every frame duration is a multiple of this rate's period. */
export const FRAMES_PER_SECOND = 10;
