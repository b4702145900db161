import { listBirthYearRanges } from '../../../lib/research/birthYearRanges';

test('listBirthYearRanges runs from the current decade back to the 1920s', () => {
  const ranges = listBirthYearRanges('2030-01-01');

  expect([ranges[0], ranges.at(-1), ranges.length]).toEqual(['2030-2039', '1920-1929', 12]);
});
