import path from 'node:path';

import { VIEWPORT } from './format';
import { waitUntilIdle } from './openDemo';

const THUMBNAIL_SIZE = { width: VIEWPORT.width, height: 292 };

/** @typedef {{imagePath: string, milliseconds: number}} Frame */

/** Collects screenshots as Frames. Their durations are chosen, never measured. */
export function createRecorder(page, directory) {
  const frames = [];
  const thumbnailPath = path.join(directory, 'thumbnail.jpg');

  async function captureFrame(milliseconds, { source = page, ...options } = {}) {
    const imagePath = path.join(directory, `screen-${String(frames.length).padStart(3, '0')}.png`);
    await source.screenshot({ path: imagePath, animations: 'disabled', ...options });
    frames.push({ imagePath, milliseconds });
  }

  /** Extends the last frame, and advances the app's clock by the same time. */
  async function holdFrame(milliseconds) {
    frames.at(-1).milliseconds += milliseconds;
    await page.clock.fastForward(milliseconds);
  }

  return {
    frames,
    thumbnailPath,
    captureFrame,
    holdFrame,
    getElapsedMilliseconds: () => frames.reduce((sum, frame) => sum + frame.milliseconds, 0),

    /** Captures the screen once the app is idle. */
    async captureScreen(milliseconds = 0) {
      await waitUntilIdle(page);
      await captureFrame(0);
      await holdFrame(milliseconds);
    },

    /** position is the cropped area's vertical alignment, from 0 (top) to 1 (bottom). */
    async captureThumbnail({ position = 0 } = {}) {
      const clip = {
        x: 0,
        y: (VIEWPORT.height - THUMBNAIL_SIZE.height) * position,
        ...THUMBNAIL_SIZE,
      };
      await page.screenshot({ path: thumbnailPath, clip, quality: 70 });
    },
  };
}
