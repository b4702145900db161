// Builds the inputs of the evaluation and the report without a database. A module's ID is its key.

import { addDays } from '../../lib/dates';
import { addDoses } from '../../lib/episodes/episodeRules';
import { evaluateRecords } from '../../lib/evaluation/evaluateRecords';
import { addPreviousLabValues } from '../../lib/evaluation/listLabSeries';
import { createFinding } from '../../lib/findings/createFinding';
import { createCatalogModule, createCustomModule } from '../../lib/modules/definitions';
import { buildReportHtml } from '../../lib/report/buildReportHtml';
import { createLocalization } from './localization';

const CURRENT_TIMESTAMP = '2027-01-14T10:00:00+01:00';
const LAST_WEEK = { startDate: '2027-01-08', endDate: '2027-01-14' };

/** items are catalog keys, or definitions that become the modules custom_1, custom_2 and so on. */
export function createModules(...items) {
  let customCount = 0;
  return items.map((item) => {
    const module =
      typeof item === 'string'
        ? createCatalogModule(item)
        : createCustomModule(`custom_${(customCount += 1)}`, item.scope ?? 'daily', item);
    return { ...module, id: module.key };
  });
}

/** Creates one entry per day from startDate. An element is that day's values, or null for none. */
export function createEntries(startDate, dailyValues) {
  return dailyValues.flatMap((values, index) =>
    values ? { date: addDays(startDate, index), note: '', values } : [],
  );
}

/** start and end are a date, which means 08:00, or a date and time as YYYY-MM-DDTHH:mm. */
export function createEpisode(start, { end, ...fields } = {}) {
  const toTimestamp = (text) => `${text.includes('T') ? text : `${text}T08:00`}:00+01:00`;
  return createFinding({
    id: start,
    type: 'episode',
    title: 'Attack',
    startAt: toTimestamp(start),
    endAt: end ? toTimestamp(end) : null,
    ...fields,
  });
}

/** Each of labValues defaults to CRP in mg/L with the range 0–5. */
export function createLabResult(date, ...labValues) {
  const defaults = { name: 'CRP', comparator: null, unit: 'mg/L', refLow: 0, refHigh: 5 };
  return createEpisode(date, {
    type: 'lab',
    title: 'Blood test',
    labValues: labValues.map((labValue) => ({ ...defaults, ...labValue })),
  });
}

/** Each of dosages is [startDate, endDate, amount in mg]. */
export function createMedicine(name, ...dosages) {
  return {
    id: name,
    name,
    kind: 'regular',
    dosages: dosages.map(([startDate, endDate, amount]) => ({
      amount,
      unit: 'mg',
      frequency: '',
      startDate,
      endDate,
    })),
  };
}

/** Evaluates records on 2027-01-14 at 10:00. The default range is 8 to 14 January. */
export function createEvaluation(records, { t } = createLocalization()) {
  const { entries = [], findings = [] } = records;
  const defaults = { range: LAST_WEEK, modules: [], drafts: [], medicines: [], doseCounts: {} };
  return evaluateRecords(
    { ...defaults, ...records, entries, findings, preceding: { entries, findings } },
    CURRENT_TIMESTAMP,
    t,
  );
}

export function createReportHtml(
  records,
  { language, moduleIds = [], sectionIds = [], ...options } = {},
) {
  const localization = createLocalization(language);
  const evaluation = createEvaluation(records, localization);
  const input = {
    evaluation: {
      ...evaluation,
      labSeries: addPreviousLabValues(evaluation.labSeries, []),
      findings: addDoses(evaluation.findings, records.doses ?? []),
    },
    patientName: '',
    conditionLabel: null,
    questions: [],
    exclusions: { moduleIds, sectionIds },
    paperSize: 'a4',
    today: '2027-01-14',
    ...options,
  };
  const builder = buildReportHtml(input, localization);
  let result = builder.next();
  while (!result.done) result = builder.next();
  return result.value;
}

/** Returns the visible text of a report's HTML with single spaces. Entities stay encoded. */
export function getReportText(html) {
  return html
    .replace(/<head>[\s\S]*<\/head>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
