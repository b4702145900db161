import { createI18n } from '../../i18n';
import { createFormatter } from '../../lib/createFormatter';

function createLocalFormatter(language, regionCode) {
  const locale = { language, regionCode, uses24HourClock: regionCode !== 'US' };
  return createFormatter(locale, createI18n(language).t);
}

test.each([
  ['en', 'GB', '4 Mar 2027, 20:05'],
  ['en', 'US', 'Mar 4, 2027, 8:05 PM'],
  ['de', 'DE', '4. März 2027, 20:05'],
])('formatTimestamp shows the recorded local time in %s-%s', (language, region, expectedText) => {
  const formatter = createLocalFormatter(language, region);

  expect(formatter.formatTimestamp('2027-03-04T20:05:00+09:00')).toBe(expectedText);
});

test('formatNumber uses a decimal comma and no group separator in German', () => {
  expect(createLocalFormatter('de', 'DE').formatNumber(1250.5)).toBe('1250,5');
});

test.each([
  [0, '0\u00A0min'],
  [0.5, '30\u00A0s'],
  [59.9, '1\u00A0h'],
  [450, '7\u00A0h 30\u00A0min'],
  [2880, '2\u00A0days'],
  [3720, '2\u00A0days 14\u00A0h'],
])('formatDuration shows %d minutes as %s', (minuteCount, expectedText) => {
  expect(createLocalFormatter('en', 'GB').formatDuration(minuteCount)).toBe(expectedText);
});
