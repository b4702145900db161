import { searchRecords } from '../../db/search';
import { parseSearchTerms } from '../../lib/search/searchTerms';
import { createDiary } from '../support/diary';
import { storeEntry } from '../support/entries';
import { createLabValue, storeFinding } from '../support/findings';

let services;

function searchDiary(query, parameters) {
  const defaults = { terms: parseSearchTerms(query), scope: 'all', after: null, limit: 20 };
  return services.database.read((connection) =>
    searchRecords(connection, { ...defaults, ...parameters }),
  );
}

const storeNote = (date, note) => storeEntry(services, date, { pain: 1 }, note);

beforeEach(async () => {
  services = await createDiary({ dailyItems: ['pain', 'free_note'] });
});

test.each([
  ['Starke Übelkeit', 'ÜBEL', 1],
  ['Füße geschwollen', 'füsse', 1],
  ['Сильная БОЛЬ', 'боль', 1],
  ['Έντονος πόνος', 'ΠΌΝΟΣ', 1],
  ['İlaç aldım', 'ilaç', 1],
  ['Pain in the belly', ' belly  pain ', 1],
  ['Pain in the belly', 'belly fever', 0],
  ['50% better', '50%', 1],
  ['50 ml', '50%', 0],
  ['a_b', 'a_b', 1],
  ['axb', 'a_b', 0],
  ['It\'s "fine" \\ ok', '\'s "fine" \\', 1],
  ['Any note', '  ', 0],
])('the note %j and the query %j give %i results', async (note, query, resultCount) => {
  await storeNote('2027-01-10', note);

  expect(await searchDiary(query)).toHaveLength(resultCount);
});

test('an entry is found by a text value', async () => {
  await storeEntry(services, '2027-01-10', { free_note: 'New "shoes"' }, 'Long walk');

  expect(await searchDiary('shoes')).toMatchObject([
    { kind: 'entry', text: 'Long walk · New "shoes"' },
  ]);
});

test('a finding is found by a lab name', async () => {
  const labValues = [createLabValue({ name: 'CRP', value: 12, unit: 'mg/L' })];
  await storeFinding(services, { type: 'lab', title: 'Blood test', labValues });

  expect(await searchDiary('crp')).toMatchObject([
    { findingType: 'lab', title: 'Blood test', text: 'CRP' },
  ]);
});

test.each([
  ['all', ['finding', 'entry']],
  ['entries', ['entry']],
  ['findings', ['finding']],
])('the scope %s gives %j', async (scope, expectedKinds) => {
  await storeNote('2027-01-10', 'Fever');
  await storeFinding(services, { title: 'Fever' });

  expect((await searchDiary('fever', { scope })).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('pages continue without a gap or repetition between findings with the same start', async () => {
  await storeNote('2027-01-14', 'Fever');
  for (const id of ['a', 'b', 'c']) await storeFinding(services, { id, title: `Fever ${id}` });

  const firstPage = await searchDiary('fever', { limit: 2 });
  const secondPage = await searchDiary('fever', { limit: 2, after: firstPage[1] });

  expect([...firstPage, ...secondPage].map(({ title }) => title)).toEqual([
    'Fever c',
    'Fever b',
    'Fever a',
    null,
  ]);
});
