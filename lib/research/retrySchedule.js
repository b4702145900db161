const RETRY_DELAYS_SECONDS = [60, 10 * 60, 60 * 60];
const MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Returns the epoch milliseconds of the next attempt, or null for the next app start.
 * @param {number} attemptCount The failed attempts so far, at least 1.
 */
export function getNextAttemptTime(attemptCount, { retryAfterSeconds = 0 }, currentTime) {
  const delaySeconds = RETRY_DELAYS_SECONDS[attemptCount - 1];
  if (delaySeconds === undefined) return null;
  const requestedSeconds = Math.min(retryAfterSeconds, MAX_RETRY_AFTER_SECONDS);
  return currentTime + Math.max(delaySeconds, requestedSeconds) * 1000;
}

/**
 * Returns a batch's fields after one more failed attempt.
 * @param {{status: number | null, retryAfterSeconds?: number}} error
 */
export function applyFailure(previousAttemptCount, error, currentTime) {
  const attemptCount = previousAttemptCount + 1;
  const isRefused = error.status >= 400 && error.status < 500;
  const isFailed = isRefused || attemptCount >= MAX_ATTEMPT_COUNT;
  return {
    state: isFailed ? 'failed' : 'pending',
    attemptCount,
    nextAttemptTime: isFailed ? null : getNextAttemptTime(attemptCount, error, currentTime),
    lastError: error.status ? `HTTP ${error.status}` : 'no_response',
  };
}
