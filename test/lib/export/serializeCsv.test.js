import { range } from 'd3-array';
import fc from 'fast-check';
import Papa from 'papaparse';

import { serializeCsv } from '../../../lib/export/serializeCsv';

const createTable = (header, records) => ({ header, records, toRow: (row) => row });

async function roundTripCell(cell) {
  const text = await serializeCsv(createTable(['date', 'cell'], [['2027-01-14', cell]]));
  return Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data[1][1];
}

test('the file starts with a byte order mark and the header', async () => {
  expect(await serializeCsv(createTable(['date', 'note'], []))).toBe('\uFEFFdate,note\r\n');
});

test('quotes, umlauts, a newline and markup are identical after parsing', async () => {
  expect(await roundTripCell('Übel, "stark"\n<5 min')).toBe('Übel, "stark"\n<5 min');
});

test.each(['=1+1', '+49 30', '-tired', '@home', '=1+1\nsecond line'])(
  '%j gets an apostrophe, so that a spreadsheet keeps it as text',
  async (text) => {
    expect(await roundTripCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', async () => {
  expect(await roundTripCell(-1.5)).toBe('-1.5');
});

test.each([
  [0, '0'],
  [false, 'false'],
  [null, ''],
  [undefined, ''],
])('the cell %p is written as %j', async (cell, expectedText) => {
  expect(await roundTripCell(cell)).toBe(expectedText);
});

test('any text that is not a formula is identical after parsing', async () => {
  const texts = fc.string({ unit: fc.constantFrom(...'a ä,;"\'\r\n\t=😀') });
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect(await roundTripCell(`x${text}`)).toBe(`x${text}`);
    }),
  );
});

describe('a table of several batches', () => {
  const rows = range(2001).map((rowIndex) => Array(50).fill(rowIndex));
  const table = createTable(range(50).map(String), rows);

  test('has each row once, in order', async () => {
    const text = await serializeCsv(table);

    const { data } = Papa.parse(text, { dynamicTyping: true, skipEmptyLines: true });
    expect(data.slice(1)).toEqual(rows);
  });

  test('reports the serialized row count between batches', async () => {
    const onBatch = jest.fn();

    await serializeCsv(table, onBatch);

    expect(onBatch.mock.calls).toEqual([[1000], [2000]]);
  });
});
