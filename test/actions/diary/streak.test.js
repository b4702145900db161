import fc from 'fast-check';

import { saveDraft } from '../../../actions/diary/changeEntry';
import { loadHomeSummary } from '../../../actions/diary/loadDiaryDays';
import { addDays } from '../../../lib/dates';
import { createDiary } from '../../support/diary';
import { readTemplate } from '../../support/modules';

function createDiaryWithDates(dates) {
  return createDiary({ entries: Object.fromEntries(dates.map((date) => [date, { pain: 0 }])) });
}

async function readStreak(services, today) {
  const summary = await services.database.read((connection) =>
    loadHomeSummary(connection, { today }),
  );
  return summary.streak;
}

test.each([
  ['no entry', 0, []],
  ['only today', 1, ['2027-01-14']],
  ['a run that ends yesterday', 2, ['2027-01-12', '2027-01-13']],
  ['a run that ended two days ago', 0, ['2027-01-11', '2027-01-12']],
  ['a gap before the run', 2, ['2027-01-10', '2027-01-11', '2027-01-13', '2027-01-14']],
  ['an entry later than today', 1, ['2027-01-14', '2027-01-15']],
])('the streak with %s is %i', async (description, expectedStreak, dates) => {
  expect(await readStreak(await createDiaryWithDates(dates), '2027-01-14')).toBe(expectedStreak);
});

test('a draft that was never saved does not extend the streak', async () => {
  const services = await createDiaryWithDates(['2027-01-13']);
  const { id: templateVersionId } = await readTemplate(services);
  await saveDraft(services, { date: '2027-01-14', templateVersionId, inputs: {}, note: 'Tired' });

  expect(await readStreak(services, '2027-01-14')).toBe(1);
});

test('the streak equals a day-by-day count for any set of dates', async () => {
  // These follow a new year, a leap day and both DST changes.
  const todayArbitrary = fc.constantFrom('2027-01-02', '2028-03-02', '2027-03-30', '2027-11-02');
  const isSavedArbitrary = fc.integer({ min: 0, max: 4 }).map(Boolean);
  await fc.assert(
    fc.asyncProperty(todayArbitrary, fc.array(isSavedArbitrary), async (today, savedFlags) => {
      const dates = savedFlags.flatMap((isSaved, index) =>
        isSaved ? [addDays(today, 1 - index)] : [],
      );
      const lastDate = dates.includes(today) ? today : addDays(today, -1);
      let expectedStreak = 0;
      while (dates.includes(addDays(lastDate, -expectedStreak))) expectedStreak += 1;

      expect(await readStreak(await createDiaryWithDates(dates), today)).toBe(expectedStreak);
    }),
  );
});
