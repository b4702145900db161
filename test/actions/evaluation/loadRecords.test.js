import fc from 'fast-check';

import { loadRecords } from '../../../actions/evaluation/loadRecords';
import { addDays } from '../../../lib/dates';
import { evaluateRecords } from '../../../lib/evaluation/evaluateRecords';
import { createDiary } from '../../support/diary';
import { createLocalization } from '../../support/localization';

const RANGE = { startDate: '2027-01-08', endDate: '2027-01-14' };
const PRECEDING_RANGE = { startDate: '2027-01-01', endDate: '2027-01-07' };

const dates = fc.integer({ min: 0, max: 14 }).map((dayIndex) => addDays('2026-12-28', dayIndex));
const answers = fc.record(
  { pain: fc.nat(10), episode: fc.boolean(), brief_seizures: fc.nat(3) },
  { requiredKeys: ['pain'] },
);
const findings = fc
  .tuple(
    dates,
    fc.constantFrom('episode', 'lab'),
    fc.option(fc.nat(4)),
    fc.integer({ min: 1, max: 3 }),
  )
  .map(([date, type, dayCount, episodeCount]) => ({
    type,
    episodeCount,
    startAt: `${date}T08:00:00+01:00`,
    endAt: dayCount === null ? null : `${addDays(date, dayCount)}T09:00:00+01:00`,
  }));

async function evaluateRange({ database }, range) {
  const records = await database.read((connection) => loadRecords(connection, range));
  return evaluateRecords(records, '2027-01-14T10:00:00+01:00', createLocalization().t);
}

test('the preceding period has the figures of an evaluation of its own range', async () => {
  const diaries = fc.record({
    entries: fc.dictionary(dates, answers),
    findings: fc.array(findings),
  });
  await fc.assert(
    fc.asyncProperty(diaries, async (diary) => {
      const services = await createDiary({
        dailyItems: ['pain', 'episode', 'brief_seizures'],
        entries: { ...diary.entries, '2027-01-03': { episode: false } },
        findings: diary.findings,
      });

      const { range, recordedDayCount, episodes } = await evaluateRange(services, PRECEDING_RANGE);

      const { preceding } = await evaluateRange(services, RANGE);
      expect(preceding).toEqual({ range, recordedDayCount, episodes });
    }),
    { numRuns: 25 },
  );
});
