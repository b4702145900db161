import fc from 'fast-check';
import { parseLabResult } from '../../../lib/labs/parseLabResult';

const COMPARATORS = [null, '<', '<=', '>', '>='];
const separator = fc.constantFrom('.', ',');

test.each([
  ['12', null, 12],
  ['0', null, 0],
  ['<0,5', '<', 0.5],
  [' < 0.5 ', '<', 0.5],
  ['≤3', '<=', 3],
  ['>=90', '>=', 90],
  ['-2,5', null, -2.5],
  ['', null, null],
  ['<', '<', null],
])('parseLabResult reads "%s" as comparator %s and value %s', (text, comparator, value) => {
  expect(parseLabResult(text, '.')).toEqual({ comparator, value });
});

test.each(['7,2,5', '12abc', '1e3', '<<5', '5<', '=5', '0-5', 'negative'])(
  'parseLabResult refuses "%s"',
  (text) => {
    expect(parseLabResult(text, '.')).toEqual({ error: { code: 'notANumber' } });
  },
);

test('parseLabResult does not guess at a group separator', () => {
  expect(parseLabResult('>1.250', ',').error.code).toBe('ambiguousSeparator');
});

test('parseLabResult returns the comparator and number that were typed', () => {
  const thousandths = fc.integer({ min: -1e9, max: 1e9 });
  const property = fc.property(
    fc.constantFrom(...COMPARATORS),
    thousandths,
    separator,
    (comparator, count, decimalSeparator) => {
      const text = `${comparator ?? ''}${String(count / 1000).replace('.', decimalSeparator)}`;

      expect(parseLabResult(text, decimalSeparator)).toEqual({ comparator, value: count / 1000 });
    },
  );

  fc.assert(property, { numRuns: 1000 });
});

test('parseLabResult returns an error or a storable result for arbitrary text', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'<>=≤≥ -+.,e019'), maxLength: 6 }),
  );
  const property = fc.property(text, separator, (typedText, decimalSeparator) => {
    const { error, comparator, value } = parseLabResult(typedText, decimalSeparator);
    const isStorable = COMPARATORS.includes(comparator) && Number.isFinite(value ?? 0);

    expect(isStorable).toBe(error === undefined);
  });

  fc.assert(property, { numRuns: 1000 });
});
