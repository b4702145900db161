import { FRAMES_PER_SECOND } from './format';
import { waitUntilVisible } from './openDemo';

const RING_FRAMES = [
  { diameter: 76, fill: '#FFC40033', milliseconds: 700 },
  { diameter: 52, fill: '#FFC40080', milliseconds: 400 },
];
const RESULT_MILLISECONDS = 1000;
const TYPING_FRAME_COUNT = 3;
const TYPING_FRAME_MILLISECONDS = 300;
const SCROLL_FRACTIONS = [0.08, 0.28, 0.55, 0.8, 0.95];
const SCROLL_FRAME_MILLISECONDS = 1000 / FRAMES_PER_SECOND;

/** Runs in the page. Returns the nearest ancestor that scrolls, or null. */
function findScrollContainer(element) {
  let parent = element.parentElement;
  while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflowY)) {
    parent = parent.parentElement;
  }
  return parent;
}

/** Runs in the page. Returns the scroll range that moves element's center to position (0 to 1). */
function measureScroll(container, { element, position }) {
  if (!container) return { isVisible: true, from: 0, to: 0 };
  const [outer, inner] = [container, element].map((node) => node.getBoundingClientRect());
  const offset = inner.top + inner.height / 2 - (outer.top + outer.height * position);
  const maxScrollTop = container.scrollHeight - container.clientHeight;
  return {
    isVisible: inner.top >= outer.top && inner.bottom <= outer.bottom,
    from: container.scrollTop,
    to: Math.max(0, Math.min(maxScrollTop, container.scrollTop + offset)),
  };
}

function createRingStyle({ x, y, width, height }, { diameter, fill }) {
  return `html::after {
    content: ''; position: fixed; left: ${x + width / 2}px; top: ${y + height / 2}px;
    width: ${diameter}px; height: ${diameter}px; box-sizing: border-box; translate: -50% -50%;
    border: 4px solid #FFC400; border-radius: 50%; background: ${fill};
    box-shadow: 0 0 0 2px #1A1616;
  }`;
}

/** The user's gestures. Each one operates the real control, and records its frames. */
export function createControls(page, { captureFrame, captureScreen }) {
  async function scrollToControl(locator, { position = 0.5, onlyIfHidden = false } = {}) {
    const element = await locator.elementHandle();
    const container = await element.evaluateHandle(findScrollContainer);
    const { isVisible, from, to } = await container.evaluate(measureScroll, { element, position });
    if (from === to || (onlyIfHidden && isVisible)) return;

    const setScrollTop = (top) =>
      container.evaluate((node, value) => (node.scrollTop = value), top);
    for (const fraction of SCROLL_FRACTIONS) {
      await setScrollTop(from + (to - from) * fraction);
      await captureFrame(SCROLL_FRAME_MILLISECONDS);
    }
    await setScrollTop(to);
    await captureScreen(RESULT_MILLISECONDS / 2);
  }

  async function pressControl(locator) {
    await scrollToControl(locator, { onlyIfHidden: true });
    const box = await locator.boundingBox();
    for (const ring of RING_FRAMES) {
      await captureFrame(ring.milliseconds, { style: createRingStyle(box, ring) });
    }
    await locator.click();
  }

  return {
    scrollToControl,

    /** Matches the whole accessible name, or its start if isPrefix is set. */
    findControl(role, name, { isPrefix = false } = {}) {
      const escapedName = name.replace(/[^\p{L}\d ]/gu, (character) => `\\${character}`);
      const pattern = new RegExp(`^${escapedName}${isPrefix ? '' : '$'}`);
      return page.getByRole(role, { name: pattern }).first();
    },

    /** result is a locator to wait for, if the tap's result depends on the server. */
    async tapControl(locator, { result } = {}) {
      await pressControl(locator);
      if (result) await waitUntilVisible(page, result);
      await captureScreen(RESULT_MILLISECONDS);
    },

    async typeText(locator, text) {
      await pressControl(locator);
      const frameCount = Math.min(TYPING_FRAME_COUNT, text.length);
      for (let frameNumber = 1; frameNumber <= frameCount; frameNumber += 1) {
        await locator.fill(text.slice(0, Math.ceil((text.length * frameNumber) / frameCount)));
        await captureScreen(TYPING_FRAME_MILLISECONDS);
      }
    },
  };
}
