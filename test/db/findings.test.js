import { listRecentLabValues } from '../../db/findingChildren';
import {
  deleteFinding,
  getFinding,
  listEpisodeSpans,
  listFindingsInRange,
  listFindingsPage,
  listOngoingEpisodes,
} from '../../db/findings';
import { createTestDiary } from '../support/createTestDiary';
import { createLabValue, storeFindings } from '../support/findings';

const FIRST_PAGE = { type: null, after: null, limit: 20 };
const CURSOR = { id: 'cursor', startAt: '2020-01-01T08:00:00+01:00' };

async function createDatabaseWith(findings) {
  const services = await createTestDiary();
  await storeFindings(services, findings);
  return services.database;
}

/** Returns the EXPLAIN QUERY PLAN steps of the one statement that load runs. */
async function explainQuery(load, parameters) {
  const { database } = await createTestDiary();
  return database.read(async (connection) => {
    let rows;
    async function getAllAsync(sql, values) {
      rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
      return [];
    }
    await load({ getAllAsync }, parameters);
    return rows.map((row) => row.detail);
  });
}

test('getFinding returns lab values and attachments in their stored order', async () => {
  const children = {
    labValues: [
      createLabValue({ id: 'z', comparator: '<', value: 0.5, refLow: null }),
      createLabValue({ id: 'a', value: 123456789.123456 }),
    ],
    attachments: [
      { id: 'z', fileName: 'z.jpg' },
      { id: 'a', fileName: 'a.jpg' },
    ],
  };
  const database = await createDatabaseWith([{ id: 'finding', ...children }]);

  expect(await database.read((connection) => getFinding(connection, 'finding'))).toMatchObject(
    children,
  );
});

test('deleteFinding deletes the lab values of the finding', async () => {
  const database = await createDatabaseWith([{ id: 'finding', labValues: [createLabValue()] }]);

  await database.write((connection) => deleteFinding(connection, 'finding'));

  expect(
    await database.read((connection) => connection.getAllAsync('SELECT * FROM lab_values')),
  ).toEqual([]);
});

test('listFindingsPage neither skips nor repeats findings with the same start', async () => {
  const database = await createDatabaseWith(['a', 'b', 'c'].map((id) => ({ id })));
  const readPage = (after) =>
    database.read((connection) => listFindingsPage(connection, { type: null, after, limit: 2 }));

  const firstPage = await readPage(null);
  const secondPage = await readPage(firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

test.each([
  ['a start on the first day', 1, { startAt: '2027-01-08T00:00:00+01:00' }],
  [
    'a start late on the last day, recorded further west',
    1,
    { startAt: '2027-01-14T23:59:59-08:00' },
  ],
  ['a start on the next day, recorded further east', 0, { startAt: '2027-01-15T00:10:00+09:00' }],
  ['an earlier start with an unknown end', 0, { startAt: '2027-01-07T23:59:00+01:00' }],
  [
    'an earlier start that is ongoing',
    1,
    { startAt: '2026-06-01T08:00:00+02:00', isOngoing: true },
  ],
  [
    'a start in the range that is ongoing',
    1,
    { startAt: '2027-01-10T08:00:00+01:00', isOngoing: true },
  ],
  [
    'an end on the first day',
    1,
    { startAt: '2027-01-01T08:00:00+01:00', endAt: '2027-01-08T00:00:00+01:00' },
  ],
  [
    'an end before the first day',
    0,
    { startAt: '2027-01-01T08:00:00+01:00', endAt: '2027-01-07T23:00:00+01:00' },
  ],
  [
    'a span around the range',
    1,
    { startAt: '2027-01-01T08:00:00+01:00', endAt: '2027-02-01T08:00:00+01:00' },
  ],
])(
  'given %s, listFindingsInRange for 8 to 14 January lists %i',
  async (_, findingCount, fields) => {
    const database = await createDatabaseWith([fields]);
    const range = { startDate: '2027-01-08', endDate: '2027-01-14' };

    expect(
      await database.read((connection) => listFindingsInRange(connection, range)),
    ).toHaveLength(findingCount);
  },
);

test.each([
  [{}, 'SCAN findings USING INDEX findings_by_start'],
  [{ after: CURSOR }, 'SEARCH findings USING INDEX findings_by_start ((start_at,id)<(?,?))'],
  [{ type: 'lab' }, 'SEARCH findings USING INDEX findings_by_type (type=?)'],
  [
    { type: 'lab', after: CURSOR },
    'SEARCH findings USING INDEX findings_by_type (type=? AND (start_at,id)<(?,?))',
  ],
])('listFindingsPage with %j reads in index order, so LIMIT bounds it', async (page, firstStep) => {
  const steps = await explainQuery(listFindingsPage, { ...FIRST_PAGE, ...page });

  expect(steps[0]).toBe(firstStep);
  expect(steps.slice(1).filter((step) => /^SCAN|FOR ORDER BY/.test(step))).toEqual([]);
});

test.each([
  ['listFindingsInRange', listFindingsInRange],
  ['listEpisodeSpans', listEpisodeSpans],
])('%s reads only index ranges from startDate on, and ongoing episodes', async (_, listRows) => {
  const steps = await explainQuery(listRows, {
    startDate: '2027-01-08',
    endDate: '2027-01-14',
  });

  expect(steps.filter((step) => /^SCAN|^SEARCH findings /.test(step))).toEqual([
    'SEARCH findings USING INTEGER PRIMARY KEY (rowid=?)',
    'SEARCH findings USING COVERING INDEX findings_by_start (start_at>? AND start_at<?)',
    'SEARCH findings USING INDEX findings_by_end (end_date>?)',
    'SEARCH findings USING COVERING INDEX ongoing_findings (start_at<?)',
  ]);
});

test('listOngoingEpisodes reads only the partial index', async () => {
  const [firstStep] = await explainQuery(listOngoingEpisodes);

  expect(firstStep).toBe('SCAN findings USING INDEX ongoing_findings');
});

test('listRecentLabValues does not scan the findings', async () => {
  const steps = await explainQuery(listRecentLabValues, 500);

  expect(steps.filter((step) => step.includes(' findings '))).toEqual([
    expect.stringMatching(/^SEARCH/),
  ]);
});
