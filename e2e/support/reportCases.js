const { addDays } = require('../../lib/dates');
const {
  createEntries,
  createEpisode,
  createLabResult,
  createMedicine,
  createModules,
  createReportHtml,
} = require('../../test/support/evaluation');

const HALF_YEAR = { startDate: '2026-07-17', endDate: '2027-01-14' };
const HALF_YEAR_DAY_COUNT = 182;

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

function createSingleEntryReport() {
  return createReportHtml({
    modules: createModules('pain', 'sleep', 'medication_taken'),
    entries: createEntries('2027-01-14', [{ pain: 6, sleep: 450, medication_taken: true }]),
  });
}

/** 728 seizures: four on each day of six months. */
function createManyEpisodesReport() {
  const findings = createList(HALF_YEAR_DAY_COUNT * 4, (index) => {
    const hour = `${addDays(HALF_YEAR.startDate, Math.floor(index / 4))}T0${(index % 4) * 2}`;
    return createEpisode(`${hour}:10`, {
      end: `${hour}:1${1 + (index % 5)}`,
      title: 'Seizure',
      severity: index % 3 === 0 ? 2 + (index % 7) : null,
      doseCount: index % 20 === 0 ? 1 : 0,
    });
  });
  const dailyValues = createList(HALF_YEAR_DAY_COUNT, (index) => ({
    brief_seizures: (index * 7) % 13,
    sleepiness: (index * 3) % 8,
  }));
  return createReportHtml({
    range: HALF_YEAR,
    modules: createModules('brief_seizures', 'sleepiness'),
    entries: createEntries(HALF_YEAR.startDate, dailyValues),
    findings,
  });
}

/** Fills every text of page 1 with repetitions of filler, and every list beyond the page. */
function createCrowdedReport(filler, options) {
  const createText = (length, prefix = '') => prefix + filler.repeat(length).slice(0, length);
  const startDate = addDays(HALF_YEAR.startDate, -HALF_YEAR_DAY_COUNT);
  const labValues = (value) =>
    createList(12, (index) => ({ name: createText(40, `L${index}x`), value: value + index }));
  const dailyValues = createList(2 * HALF_YEAR_DAY_COUNT, (index) => ({
    brief_seizures: index % 9 === 0 ? 120 : 0,
    custom_1: index % 11,
    custom_2: 1234.5 + index,
    fell_asleep_at: `2${index % 4}:15`,
  }));
  const records = {
    range: HALF_YEAR,
    modules: createModules(
      'brief_seizures',
      { label: createText(60), fieldType: 'scale' },
      { label: createText(60), fieldType: 'number', unit: createText(12) },
      'fell_asleep_at',
    ),
    entries: createEntries(startDate, dailyValues),
    draftDates: ['2026-01-01'],
    findings: [
      createEpisode('2026-03-02', { end: '2026-03-03T21:35' }),
      createEpisode('2026-08-02', { end: '2026-08-03T21:35', title: createText(120) }),
      createLabResult('2026-09-01', ...labValues(2)),
      createLabResult('2026-12-01', ...labValues(4.25)),
    ],
    medicines: createList(12, (index) =>
      createMedicine(
        createText(50, `M${index}x`),
        ['2026-01-01', '2026-09-30', 500],
        ['2026-10-01', null, 750],
      ),
    ),
  };
  return createReportHtml(records, {
    patientName: createText(80),
    conditionLabel: createText(120),
    questions: createList(3, (index) => createText(197, `Q${index}x`)),
    ...options,
  });
}

module.exports = { createSingleEntryReport, createManyEpisodesReport, createCrowdedReport };
