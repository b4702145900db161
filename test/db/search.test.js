import { searchRecords } from '../../db/search';
import { saveTemplate } from '../../dev/scenarios/saveTemplate';
import { parseSearchTerms } from '../../lib/search/searchTerms';
import { createDiary } from '../support/diary';
import { storeDraft, storeEntry } from '../support/entries';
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
  services = await createDiary({ dailyItems: ['pain', 'free_note', 'temperature_c'] });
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

test('an episode is found by a text answer', async () => {
  await saveTemplate(services, 'episode', [{ label: 'Place', fieldType: 'text' }]);
  await storeFinding(services, { description: 'Sudden', values: { custom_1: 'In der Küche' } });

  expect(await searchDiary('KÜCHE')).toMatchObject([
    { kind: 'finding', text: 'Sudden · In der Küche' },
  ]);
});

test('a draft is found by terms from its note and a text answer', async () => {
  await storeDraft(services, '2027-01-10', { free_note: 'New "shoes"' }, 'Füße müde');

  expect(await searchDiary('FÜSSE shoes')).toMatchObject([
    { kind: 'draft', occurredAt: '2027-01-10', text: 'Füße müde · New "shoes"' },
  ]);
});

test('a draft is not found by a typed number', async () => {
  await storeDraft(services, '2027-01-10', { temperature_c: '38.5' }, 'Fever');

  expect(await searchDiary('fever 38')).toEqual([]);
});

test.each([
  ['fever', ['draft']],
  ['evening', ['draft']],
  ['morning', ['entry']],
])('a changed entry gives for %s the results %j', async (query, expectedKinds) => {
  await storeNote('2027-01-10', 'Fever in the morning');
  await storeDraft(services, '2027-01-10', {}, 'Fever in the evening');

  expect((await searchDiary(query)).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('pages continue without a gap or repetition across drafts', async () => {
  await storeFinding(services, { startAt: '2027-01-12T06:00:00+01:00' });
  await storeDraft(services, '2027-01-12', {}, 'Fever');
  await storeNote('2027-01-11', 'Fever');
  await storeDraft(services, '2027-01-10', {}, 'Fever');

  const firstPage = await searchDiary('fever', { limit: 2 });
  const secondPage = await searchDiary('fever', { limit: 2, after: firstPage[1] });

  expect([...firstPage, ...secondPage].map(({ occurredAt }) => occurredAt)).toEqual([
    '2027-01-12T06:00:00+01:00',
    '2027-01-12',
    '2027-01-11',
    '2027-01-10',
  ]);
});

test.each([
  ['all', ['finding', 'entry', 'draft']],
  ['entries', ['entry', 'draft']],
  ['findings', ['finding']],
])('the scope %s gives %j', async (scope, expectedKinds) => {
  await storeDraft(services, '2027-01-09', {}, 'Fever');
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
