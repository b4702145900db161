import fc from 'fast-check';

import { parseNumber, toggleSign } from '../../../lib/values/parseNumber';

const separatorArbitrary = fc.constantFrom('.', ',');

describe.each(['.', ','])('with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['38,9', 38.9],
    ['38.9', 38.9],
    [' 38,9 ', 38.9],
    ['0', 0],
    ['-0', 0],
    ['0.125', 0.125],
    ['0,125', 0.125],
    [',5', 0.5],
    ['7.', 7],
    ['-3,5', -3.5],
    ['−3', -3],
    ['+3', 3],
    ['', null],
    ['  ', null],
  ])('"%s" is %s', (text, value) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ value });
  });

  test.each([
    '7,2,5',
    '12abc',
    '1e3',
    '1.250,5',
    '1 250',
    '0x10',
    'Infinity',
    '-',
    '.',
    '--1',
    '٣',
  ])('"%s" is not a number', (text) => {
    expect(parseNumber(text, decimalSeparator)).toEqual({ error: { code: 'notANumber' } });
  });
});

test.each([
  ['1.250', ',', '1250', '1,250'],
  ['1,250', '.', '1250', '1.250'],
  ['-12,500', '.', '-12500', '-12.500'],
])('"%s" is ambiguous with the separator "%s"', (text, separator, integerText, decimalText) => {
  expect(parseNumber(text, separator)).toEqual({
    error: { code: 'ambiguousSeparator', integerText, decimalText },
  });
});

test.each([
  ['1,250', ','],
  ['1.250', '.'],
])('"%s" is 1.25 with the separator "%s"', (text, decimalSeparator) => {
  expect(parseNumber(text, decimalSeparator)).toEqual({ value: 1.25 });
});

test.each(['1234567890', '0.1234567'])('"%s" has too many digits', (text) => {
  expect(parseNumber(text, '.')).toEqual({ error: { code: 'tooManyDigits' } });
});

test("a number written with the locale's separator parses back to itself", () => {
  const millionthsArbitrary = fc.integer({ min: -999_999_999_999_999, max: 999_999_999_999_999 });
  fc.assert(
    fc.property(millionthsArbitrary, separatorArbitrary, (millionths, separator) => {
      const value = millionths / 1e6;

      expect(parseNumber(String(value).replace('.', separator), separator)).toEqual({ value });
    }),
  );
});

test('both forms that an ambiguity error proposes are accepted', () => {
  const groupedArbitrary = fc.integer({ min: 1000, max: 999_999 });
  fc.assert(
    fc.property(groupedArbitrary, (integer) => {
      const { error } = parseNumber(integer.toLocaleString('de'), ',');

      expect(parseNumber(error.integerText, ',')).toEqual({ value: integer });
      expect(parseNumber(error.decimalText, ',')).toEqual({ value: integer / 1000 });
    }),
  );
});

test('any text gives a finite value, null or a known error', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,-−+e ') }),
    fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: 300, maxLength: 400 }),
  );
  fc.assert(
    fc.property(textArbitrary, separatorArbitrary, (text, separator) => {
      const { value, error } = parseNumber(text, separator);

      return error
        ? ['notANumber', 'ambiguousSeparator', 'tooManyDigits'].includes(error.code)
        : Number.isFinite(value) || (value === null && text.trim() === '');
    }),
    { numRuns: 5000 },
  );
});

test.each([
  ['3,5', '-3,5'],
  ['-3,5', '3,5'],
  ['+2', '-2'],
  ['', '-'],
  ['-', ''],
])('toggleSign turns "%s" into "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
