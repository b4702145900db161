import { listBirthYearRanges } from '../../../lib/research/birthYearRanges';
import { formatParticipantNumber, hashParticipantId } from '../../../lib/research/credentials';
import { getNextAttemptTime } from '../../../lib/research/retrySchedule';

test('listBirthYearRanges runs from the current decade back to the 1920s', () => {
  const ranges = listBirthYearRanges('2030-01-01');

  expect([ranges[0], ranges.at(-1), ranges.length]).toEqual(['2030-2039', '1920-1929', 12]);
});

test('the participant number is the start of the SHA-256 of the ID', () => {
  expect(formatParticipantNumber(hashParticipantId('abc'))).toBe('BA78-16BF');
});

test.each([
  [30, 60_000],
  [90, 90_000],
  [1e9, 86_400_000],
])('Retry-After %i gives a first delay of %i ms', (retryAfterSeconds, expectedTime) => {
  expect(getNextAttemptTime(1, { retryAfterSeconds }, 0)).toBe(expectedTime);
});
