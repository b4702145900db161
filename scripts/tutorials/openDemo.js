import { expect } from '@playwright/test';

import { API_URL } from '../../e2e/support/environment';
import { trackActivity } from '../../e2e/support/trackActivity';
import { PREVIEW_URL } from './startServers';

const LAUNCH_TIME = '2027-01-14T09:30:00+01:00';
const RECORDING_TIME = '2027-01-14T09:41:00+01:00';
const TIMEOUT_MILLISECONDS = 120_000;
const CLOCK_STEP_MILLISECONDS = 50;
const IDLE_STEP_COUNT = 3;

/** Advances the paused clock in small steps until the app has stopped querying and rendering. */
export async function waitUntilIdle(page) {
  const deadline = Date.now() + TIMEOUT_MILLISECONDS;
  let previousEventCount;
  let idleStepCount = 0;
  while (idleStepCount < IDLE_STEP_COUNT) {
    if (Date.now() > deadline) throw new Error(`page is busy after ${TIMEOUT_MILLISECONDS} ms`);
    await page.waitForFunction(() => window.activity.pendingQueryCount === 0);
    await page.clock.runFor(CLOCK_STEP_MILLISECONDS);
    const eventCount = await page.evaluate(async () => {
      await document.fonts.ready;
      // An IntersectionObserver reports after the next real frame; requestAnimationFrame is paused.
      await new Promise((resolve) => new IntersectionObserver(resolve).observe(document.body));
      return window.activity.eventCount;
    });
    idleStepCount = eventCount === previousEventCount ? idleStepCount + 1 : 0;
    previousEventCount = eventCount;
  }
}

/** Unlike locator.waitFor, this lets the app's timers run. */
export function waitUntilVisible(page, locator) {
  const isVisible = () => waitUntilIdle(page).then(() => locator.isVisible());
  return expect
    .poll(isVisible, { message: `${locator}`, timeout: TIMEOUT_MILLISECONDS })
    .toBe(true);
}

/** Opens the demo diary, and pauses its clock so that the machine's speed cannot affect timers. */
export async function openDemo(browserContext) {
  const page = await browserContext.newPage();
  page.setDefaultTimeout(TIMEOUT_MILLISECONDS);
  await page.addInitScript(trackActivity);
  await page.clock.install({ time: new Date(LAUNCH_TIME) });
  await page.goto(`${PREVIEW_URL}/?${new URLSearchParams({ scenario: 'demo', apiUrl: API_URL })}`);
  await page.getByRole('tablist').waitFor();
  await page.clock.pauseAt(new Date(RECORDING_TIME));
  return page;
}
