import { getNextAttemptTime } from '../../../lib/research/retrySchedule';

test.each([
  [30, 60_000],
  [90, 90_000],
  [1e9, 86_400_000],
])('Retry-After %i gives a first delay of %i ms', (retryAfterSeconds, expectedTime) => {
  expect(getNextAttemptTime(1, { retryAfterSeconds }, 0)).toBe(expectedTime);
});
