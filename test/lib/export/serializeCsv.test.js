import fc from 'fast-check';
import Papa from 'papaparse';

import { serializeCsv } from '../../../lib/export/serializeCsv';

function roundTripCell(cell) {
  const text = serializeCsv([
    ['date', 'cell'],
    ['2027-01-14', cell],
  ]);
  return Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data[1][1];
}

test('the file starts with a byte order mark and the header', () => {
  expect(serializeCsv([['date', 'note']])).toBe('\uFEFFdate,note\r\n');
});

test('quotes, umlauts, a newline and markup are identical after parsing', () => {
  expect(roundTripCell('Übel, "stark"\n<5 min')).toBe('Übel, "stark"\n<5 min');
});

test.each(['=1+1', '+49 30', '-tired', '@home', '=1+1\nsecond line'])(
  '%j gets an apostrophe, so that a spreadsheet keeps it as text',
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', () => {
  expect(roundTripCell(-1.5)).toBe('-1.5');
});

test('any text that is not a formula is identical after parsing', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'a ä,;"\'\r\n\t=😀') });
  fc.assert(
    fc.property(texts, (text) => {
      expect(roundTripCell(`x${text}`)).toBe(`x${text}`);
    }),
  );
});
