import { encodeRowPage, parseRowPage } from '../../../lib/backup/payloads';

test('encodeRowPage splits a page that exceeds the record size', () => {
  const rows = ['a', 'b', 'c'].map((character) => [character.repeat(3_000_000)]);

  const payloads = encodeRowPage({ table: 'entries', columns: ['note'], rows });

  const firstCharacters = payloads.map((payload) =>
    parseRowPage(payload).rows.map(([text]) => text[0]),
  );
  expect(firstCharacters).toEqual([['a', 'b'], ['c']]);
});
