import fc from 'fast-check';
import { getLabFlag } from '../../../lib/labs/getLabFlag';

test.each([
  [null, 5, 0, 5, 'inside'],
  [null, 0, 0, 5, 'inside'],
  [null, 12, 0, 5, 'above'],
  [null, 11.9, 12, 16, 'below'],
  [null, 12, null, 5, 'above'],
  [null, 12, 5, null, 'inside'],
  [null, 12, null, null, null],
  ['<', 0.5, 0, 5, 'inside'],
  ['<', 10, 0, 5, null],
  ['<', 0.5, null, 5, 'inside'],
  ['<', 1, 1, 5, 'below'],
  ['<=', 1, 1, 5, null],
  ['<', 3, 1, 5, null],
  ['<', 1, -2, 2, null],
  ['>', 5, 0, 5, 'above'],
  ['>=', 5, 0, 5, null],
  ['>', 90, 60, null, 'inside'],
  ['>', 30, 60, null, null],
])(
  'getLabFlag of %s %s in the range %s to %s is %s',
  (comparator, value, refLow, refHigh, flag) => {
    expect(getLabFlag({ comparator, value, refLow, refHigh })).toBe(flag);
  },
);

const bound = fc.option(fc.nat(12));
const range = fc
  .record({ refLow: bound, refHigh: bound })
  .filter(({ refLow, refHigh }) => (refLow ?? -Infinity) <= (refHigh ?? Infinity));

test('getLabFlag flags every exact value that has a bound', () => {
  const property = fc.property(range, fc.integer(), ({ refLow, refHigh }, value) => {
    const flag = getLabFlag({ comparator: null, value, refLow, refHigh });

    expect(flag === null).toBe(refLow === null && refHigh === null);
  });

  fc.assert(property, { numRuns: 1000 });
});

test('getLabFlag flags a comparator exactly when all non-negative values behind it have that flag', () => {
  const comparators = fc.constantFrom('<', '<=', '>', '>=');
  const exactValues = Array.from({ length: 41 }, (_, index) => index / 2);
  const property = fc.property(
    range,
    comparators,
    fc.integer({ min: 1, max: 12 }),
    (bounds, comparator, value) => {
      const flag = getLabFlag({ comparator, value, ...bounds });
      const exactFlags = exactValues
        .filter((exact) =>
          exact === value ? comparator.endsWith('=') : exact < value === comparator.startsWith('<'),
        )
        .map((exact) => getLabFlag({ comparator: null, value: exact, ...bounds }));

      expect(flag).toBe(new Set(exactFlags).size === 1 ? exactFlags[0] : null);
    },
  );

  fc.assert(property, { numRuns: 1000 });
});
