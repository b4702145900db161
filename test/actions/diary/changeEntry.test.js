import { deleteEntryAndDraft, saveDraft, saveEntry } from '../../../actions/diary/changeEntry';
import { loadRecords } from '../../../actions/evaluation/loadRecords';
import { listSharedRecords } from '../../../actions/research/sharedData';
import { getEntry } from '../../../db/entries';
import { createDiary } from '../../support/diary';
import { readDraftDates, readSavedValues } from '../../support/entries';
import { readTemplate } from '../../support/modules';
import { giveConsent } from '../../support/research';
import { listDistinctOutcomes } from '../../support/writeFaults';

const DATE = '2027-01-14';

/** Returns the arguments of saveEntry or saveDraft, with answers in the order of the template. */
async function createRecord(services, answers, note = '') {
  const { id, modules } = await readTemplate(services);
  const values = Object.fromEntries(answers.map((answer, index) => [modules[index].id, answer]));
  return { date: DATE, templateVersionId: id, values, inputs: values, note };
}

async function createChangedDiary() {
  const services = await createDiary({ entries: { [DATE]: { pain: 2 } } });
  await saveDraft(services, await createRecord(services, [7]));
  return services;
}

async function readState(services) {
  return { saved: await readSavedValues(services), drafts: await readDraftDates(services) };
}

test('saving a date again keeps its ID and creation time', async () => {
  const services = await createDiary();
  const readEntry = () => services.database.read((connection) => getEntry(connection, DATE));
  await saveEntry(services, await createRecord(services, [2]));
  const { id } = await readEntry();

  services.clock.advanceMinutes(30);
  await saveEntry(services, await createRecord(services, [3]));

  expect(await readEntry()).toMatchObject({
    id,
    createdAt: '2027-01-14T10:00:00+01:00',
    updatedAt: '2027-01-14T10:30:00+01:00',
  });
});

test.each(['true', '12', 'null', 'Übel, "stark"\n<5 min \\ 😀'])(
  'the text %j is read back as the same string',
  async (text) => {
    const services = await createDiary({ dailyItems: ['free_note'] });

    await saveEntry(services, await createRecord(services, [text]));

    expect(await readSavedValues(services)).toEqual({ [DATE]: { free_note: text } });
  },
);

test('the search text holds the folded note and text answers, and no option code', async () => {
  const services = await createDiary({ dailyItems: ['eating', 'free_note'] });

  await saveEntry(services, await createRecord(services, ['less', 'ÜBEL'], 'Große Müdigkeit'));

  const row = await services.database.read((connection) =>
    connection.getFirstAsync('SELECT search_text FROM entries'),
  );
  expect(row).toEqual({ search_text: 'grosse müdigkeit übel' });
});

test('the evaluation reads the saved values of an entry that has a draft', async () => {
  const services = await createChangedDiary();

  const { entries } = await services.database.read((connection) =>
    loadRecords(connection, { startDate: DATE, endDate: DATE }),
  );

  expect(entries.map((entry) => Object.values(entry.values))).toEqual([[2]]);
});

test('the upload holds the saved values of an entry that has a draft', async () => {
  const services = await createChangedDiary();
  await giveConsent(services);

  const sharedRecords = await services.database.read((connection) =>
    listSharedRecords(connection, { after: null, limit: 10 }),
  );

  expect(sharedRecords.map(({ record }) => record.values)).toEqual([{ pain: 2 }]);
});

describe.each(['error', 'crash'])('with an injected %s at each write', (mode) => {
  test.each([
    [
      'saving',
      async (services) => saveEntry(services, await createRecord(services, [7, 4])),
      { [DATE]: { pain: 7, fatigue: 4 } },
    ],
    ['deleting', (services) => deleteEntryAndDraft(services, DATE), {}],
  ])('%s leaves wholly the old or the new state', async (name, runOperation, newValues) => {
    const outcomes = await listDistinctOutcomes({
      mode,
      createServices: createChangedDiary,
      runOperation,
      readState,
    });

    const oldState = { saved: { [DATE]: { pain: 2 } }, drafts: [DATE] };
    expect(outcomes).toEqual([
      { isRejected: true, state: oldState },
      { isRejected: false, state: { saved: newValues, drafts: [] } },
    ]);
  });
});
