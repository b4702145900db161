import { formatFindingDuration } from '../../../lib/findings/formatFindingDuration';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization();

test.each([
  [0, '0 s'],
  [40, '40 s'],
  [120, '2 min'],
  [150, '2 min 30 s'],
  [50_420, '14 h'],
  [172_800, '2 days'],
])('formatFindingDuration formats %s seconds as %s', (secondCount, expected) => {
  expect(formatFindingDuration(secondCount, formatter, t)).toBe(expected);
});
