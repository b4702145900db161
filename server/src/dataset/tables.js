import { FINDING_FIELDS } from '../schemas/record.js';
import { ENTRIES_QUERY, FINDINGS_QUERY, MIN_GROUP_SIZE, PARTICIPANTS_QUERY } from './queries.js';

const SUPPRESSION_NOTE =
  `Empty if not shared, or if fewer than ${MIN_GROUP_SIZE} participants have the same ` +
  'combination of condition and birth_year_range.';

const EXPORT_ID_COLUMN = { export_id: "The participant's random ID, the same in every export." };

const DAY_OFFSET_COLUMN = {
  day_offset: "Calendar days since the participant's own day 0. Negative for earlier days.",
};

const FINDING_ID_COLUMNS = {
  ...EXPORT_ID_COLUMN,
  finding_number: 'With export_id, identifies a finding within this export only.',
};

const VALUE_COLUMNS = {
  module_key: 'A code of kind module. An unanswered module has no row.',
  value_number: 'The value of a scale, number, duration (minutes) or time (hour of day).',
  value_boolean: 'The value of a yes/no module: true or false.',
  value_code:
    'A code of kind option. A multiple choice has one row per selected option, or one row ' +
    'without a value if the selection is empty.',
};

function buildValueRows(record, moduleEntries) {
  return moduleEntries.flatMap(([moduleKey, value]) => {
    const scalars = Array.isArray(value) ? value : [value];
    return (scalars.length > 0 ? scalars : [null]).map((scalar) => ({
      export_id: record.export_id,
      finding_number: record.finding_number,
      day_offset: record.day_offset,
      module_key: moduleKey,
      value_number: typeof scalar === 'number' ? scalar : null,
      value_boolean: typeof scalar === 'boolean' ? scalar : null,
      value_code: typeof scalar === 'string' ? scalar : null,
    }));
  });
}

/**
 * The files of the data set. `columns` maps each column to its description in the codebook, and
 * `buildRows` converts one row of `query` to CSV rows. Properties without a column are not written.
 */
export const TABLES = [
  {
    fileName: 'participants.csv',
    columns: {
      ...EXPORT_ID_COLUMN,
      consent_version: 'The version of the consent text that the participant accepted.',
      birth_year_range: `The decade of birth. ${SUPPRESSION_NOTE}`,
      condition: `A code of kind condition, as the participant reported it. ${SUPPRESSION_NOTE}`,
    },
    query: PARTICIPANTS_QUERY,
    buildRows: (participant) => [participant],
  },
  {
    fileName: 'entry_values.csv',
    columns: { ...EXPORT_ID_COLUMN, ...DAY_OFFSET_COLUMN, ...VALUE_COLUMNS },
    query: ENTRIES_QUERY,
    buildRows: (entry) => buildValueRows(entry, Object.entries(entry.payload)),
  },
  {
    fileName: 'findings.csv',
    columns: {
      ...FINDING_ID_COLUMNS,
      ...DAY_OFFSET_COLUMN,
      type: 'episode, visit, lab, imaging or other.',
      severity: 'From 0 to 10. Empty if not recorded.',
      duration_minutes: 'Minutes from start to end. Empty if no end was recorded.',
      count: 'The number of episodes that the finding stands for. Over 1 for a cluster.',
    },
    query: FINDINGS_QUERY,
    buildRows: ({ payload, ...finding }) => [
      {
        ...finding,
        severity: payload.severity,
        duration_minutes: payload.duration_minutes,
        count: payload.count,
      },
    ],
  },
  {
    fileName: 'finding_values.csv',
    columns: { ...FINDING_ID_COLUMNS, ...DAY_OFFSET_COLUMN, ...VALUE_COLUMNS },
    query: FINDINGS_QUERY,
    buildRows: ({ payload, ...finding }) =>
      buildValueRows(
        finding,
        Object.entries(payload).filter(([key]) => !FINDING_FIELDS.includes(key)),
      ),
  },
  {
    fileName: 'lab_values.csv',
    columns: {
      ...FINDING_ID_COLUMNS,
      ...DAY_OFFSET_COLUMN,
      analyte: 'A code of kind analyte.',
      comparator: 'lt (<), le (<=), gt (>) or ge (>=) if value is a limit. Otherwise empty.',
      value: 'The result in unit. Values are not converted between units.',
      unit: 'A code of kind unit.',
    },
    query: FINDINGS_QUERY,
    buildRows: ({ payload, ...finding }) =>
      (payload.lab_values ?? []).map((labValue) => ({ ...finding, ...labValue })),
  },
];
