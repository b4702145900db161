import { formatFindingDuration } from '../../../lib/findings/formatFindingDuration';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization();

test.each([
  [0, '0\u00A0s'],
  [40, '40\u00A0s'],
  [120, '2\u00A0min'],
  [150, '2\u00A0min 30\u00A0s'],
  [50_420, '14\u00A0h'],
  [172_800, '2\u00A0days'],
])('formatFindingDuration formats %s seconds as %s', (secondCount, expected) => {
  expect(formatFindingDuration(secondCount, { t, formatter })).toBe(expected);
});
