const GRACE_PERIOD_MILLISECONDS = 60_000;
// Android backgrounds the app for a camera, picker or share sheet, and those take longer.
const SYSTEM_UI_GRACE_PERIOD_MILLISECONDS = 10 * 60_000;

/**
 * A clock that was set back also ends the grace period.
 * @param {{startTime: Date, isSystemUiOpen: boolean}} absence The move to the background.
 * @param {Date} now
 */
export function hasGracePeriodEnded({ startTime, isSystemUiOpen }, now) {
  const elapsedMilliseconds = now - startTime;
  const limit = isSystemUiOpen ? SYSTEM_UI_GRACE_PERIOD_MILLISECONDS : GRACE_PERIOD_MILLISECONDS;
  return elapsedMilliseconds < 0 || elapsedMilliseconds >= limit;
}
