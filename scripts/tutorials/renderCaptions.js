import path from 'node:path';

import { LIGHT_COLORS } from '../../constants/theme';
import { CAPTION_HEIGHT, VIEWPORT } from './format';

// The band is at the top, because a player's controls cover the bottom of the video.
const CAPTION_HTML = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { margin: 0; font-family: Inter, system-ui, sans-serif; color: ${LIGHT_COLORS.onPrimary} }
  main { height: ${CAPTION_HEIGHT}px; box-sizing: border-box; display: flex; flex-direction: column;
    padding: 10px 14px 8px; background: ${LIGHT_COLORS.text} }
  header { display: flex; justify-content: space-between; font-size: 13px; opacity: 0.8 }
  p { margin: auto 0; font-size: 22px; line-height: 28px; font-weight: 600; letter-spacing: -0.3px }
</style>
<main><header><span id="title"></span><span id="counter"></span></header><p id="text"></p></main>`;

/** Runs in the page. Returns whether the texts fit the band. */
function setTexts(textsById) {
  for (const [id, text] of Object.entries(textsById)) {
    document.getElementById(id).textContent = text;
  }
  const band = document.querySelector('main');
  return band.scrollHeight <= band.clientHeight;
}

/** Writes one image per caption into directory, and returns their paths. */
export async function renderCaptions(browserContext, { title, captions, directory }) {
  const page = await browserContext.newPage();
  await page.setContent(CAPTION_HTML);
  const clip = { x: 0, y: 0, width: VIEWPORT.width, height: CAPTION_HEIGHT };
  const imagePaths = [];
  for (const [index, { key, text }] of captions.entries()) {
    const counter = `${index + 1} / ${captions.length}`;
    if (!(await page.evaluate(setTexts, { title, counter, text }))) {
      throw new Error(`caption ${key} overflows the band: ${text}`);
    }
    imagePaths.push(path.join(directory, `caption-${index}.png`));
    await page.screenshot({ path: imagePaths.at(-1), clip });
  }
  await page.close();
  return imagePaths;
}
