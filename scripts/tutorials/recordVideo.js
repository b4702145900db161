import path from 'node:path';

import { createI18n } from '../../i18n';
import { listSteps } from '../../lib/tutorials/listSteps';
import { createControls } from './createControls';
import { createRecorder } from './createRecorder';
import { encodeVideo } from './encodeVideo';
import { PIXEL_RATIO, VIEWPORT } from './format';
import { openDemo } from './openDemo';
import { renderCaptions } from './renderCaptions';

const MIN_DURATION_SECONDS = 30;
const MAX_DURATION_SECONDS = 60;
const READING_CHARACTERS_PER_SECOND = 13;
const LEAD_IN_MILLISECONDS = 1800;
const LEAD_OUT_MILLISECONDS = 600;

/**
 * @typedef {object} Storyboard
 * @property {string} id A key of tutorials.videos.
 * @property {Record<string, (context: object) => Promise<void>>} steps The actions of each written
 *   step, by its key. context has t, page, and the members of the recorder and the controls.
 */

/** A step lasts whole seconds, and at least as long as its caption takes to read. */
async function recordStep(text, runActions, context) {
  const startMilliseconds = context.getElapsedMilliseconds();
  await context.holdFrame(LEAD_IN_MILLISECONDS);
  await runActions(context);
  const actionMilliseconds = context.getElapsedMilliseconds() - startMilliseconds;
  const seconds = Math.ceil(
    Math.max(
      (actionMilliseconds + LEAD_OUT_MILLISECONDS) / 1000,
      text.length / READING_CHARACTERS_PER_SECOND,
    ),
  );
  await context.holdFrame(seconds * 1000 - actionMilliseconds);
  return seconds;
}

/** Writes the video and thumbnail of one storyboard and language into directory. */
export async function recordVideo({ id, steps }, { browser, language, locale, directory }) {
  const { t } = createI18n(language);
  const captions = listSteps(id, t);
  const [captionKeys, stepKeys] = [captions.map(({ key }) => key), Object.keys(steps)].map(String);
  if (captionKeys !== stepKeys) {
    throw new Error(`steps must have the translated keys ${captionKeys}, received ${stepKeys}`);
  }

  const browserContext = await browser.newContext({
    viewport: VIEWPORT,
    deviceScaleFactor: PIXEL_RATIO,
    isMobile: true,
    locale,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  try {
    const title = t(`tutorials.videos.${id}.title`);
    const captionPaths = await renderCaptions(browserContext, { title, captions, directory });
    const page = await openDemo(browserContext);
    const recorder = createRecorder(page, directory);
    const context = { t, language, page, ...recorder, ...createControls(page, recorder) };
    await recorder.captureScreen();

    const captionFrames = [];
    for (const [index, { key, text }] of captions.entries()) {
      const seconds = await recordStep(text, steps[key], context);
      captionFrames.push({ imagePath: captionPaths[index], milliseconds: seconds * 1000 });
    }

    const durationSec = recorder.getElapsedMilliseconds() / 1000;
    if (durationSec < MIN_DURATION_SECONDS || durationSec > MAX_DURATION_SECONDS) {
      const range = `${MIN_DURATION_SECONDS} to ${MAX_DURATION_SECONDS}`;
      throw new Error(`durationSec must be from ${range}, received ${durationSec}`);
    }
    const videoPath = path.join(directory, 'video.mp4');
    await encodeVideo({ screenFrames: recorder.frames, captionFrames, durationSec, videoPath });
    return { id, language, title, durationSec, videoPath, thumbnailPath: recorder.thumbnailPath };
  } finally {
    await browserContext.close();
  }
}
