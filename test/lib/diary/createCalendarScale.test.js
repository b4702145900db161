import { createCalendarScale } from '../../../lib/diary/createCalendarScale';
import { createCatalogModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization();

function createScale(key, monthValues) {
  return createCalendarScale(describeModule(createCatalogModule(key), t), monthValues, {
    t,
    formatter,
  });
}

test.each([
  ['pain', 0, '0'],
  ['episode', false, 'No'],
  ['temperature_c', 38.9, '38.9'],
  ['sleep', 425, '7:05'],
  ['eating', 'usual', '2'],
  ['pain_location', ['head', 'back'], '2'],
  ['woke_at', '06:30', '06:30'],
])('the mark of %s repeats the value %j as the text "%s"', (key, value, expectedText) => {
  expect(createScale(key, [value]).getMark(value).text).toBe(expectedText);
});

test('a scale is shaded over 0 to 10, whatever the month holds', () => {
  const { getMark } = createScale('pain', [0, 3]);

  expect([0, 3, 6, 10].map((value) => getMark(value).level)).toEqual([0, 1, 2, 3]);
});

test("the legend of a number names the month's lowest and highest value", () => {
  expect(createScale('temperature_c', [37, 36.4, 39.1]).gradient).toEqual({
    lowLabel: '36.4\u00A0°C',
    highLabel: '39.1\u00A0°C',
  });
});

test('a month of equal numbers has the lightest shade', () => {
  expect(createScale('brief_seizures', [0, 0]).getMark(0).level).toBe(0);
});

test('a number without values has no gradient', () => {
  expect(createScale('temperature_c', []).gradient).toBeNull();
});

test("the legend of a choice maps each cell's number to its option", () => {
  const { categories } = createScale('eating', []);

  expect(categories.map(({ mark, label }) => `${mark.text} ${label}`)).toEqual([
    '1 Less',
    '2 As usual',
    '3 More',
  ]);
});
