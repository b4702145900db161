/** Keeps the small print of a photographed A4 page legible. */
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const JPEG_QUALITY = 0.8;
