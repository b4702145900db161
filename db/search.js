import { MAX_DATE } from '../constants/dates';

/**
 * @typedef {object} SearchResult
 * @property {'entry' | 'finding'} kind
 * @property {string} id
 * @property {string} occurredAt An entry's date, or a finding's start timestamp.
 * @property {string | null} findingType
 * @property {string | null} title A finding's title.
 * @property {string} text The other searched texts: note and text values, or description and lab names.
 */

const FIRST_PAGE_CURSOR = { occurredAt: MAX_DATE, id: '' };

const SELECT_ENTRIES = `
  SELECT 'entry' AS kind, id, date AS occurredAt, NULL AS findingType, NULL AS title,
    concat_ws(' · ', nullif(note, ''),
      (SELECT group_concat(value ->> '$', ' · ')
       FROM entry_values JOIN modules ON modules.id = module_id
       WHERE entry_id = entries.id AND field_type = 'text')) AS text
  FROM entries
  WHERE (date, id) < (?1, ?2)`;

const SELECT_FINDINGS = `
  SELECT 'finding' AS kind, id, start_at AS occurredAt, type AS findingType, title,
    concat_ws(' · ', nullif(description, ''),
      (SELECT group_concat(name, ' · ') FROM lab_values WHERE finding_id = findings.id)) AS text
  FROM findings
  WHERE (start_at, id) < (?1, ?2)`;

const SELECTS_BY_SCOPE = {
  all: [SELECT_ENTRIES, SELECT_FINDINGS],
  entries: [SELECT_ENTRIES],
  findings: [SELECT_FINDINGS],
};

/**
 * Lists one page of the saved records that contain every term, newest first.
 * @param {{terms: string[], scope: 'all' | 'entries' | 'findings', after: SearchResult | null, limit: number}} parameters
 *   terms must be folded. They are matched with instr, in which % and _ are ordinary characters.
 * @returns {Promise<SearchResult[]>}
 */
export async function searchRecords(connection, { terms, scope, after, limit }) {
  if (terms.length === 0) return [];
  const { occurredAt, id } = after ?? FIRST_PAGE_CURSOR;
  const pageParameters = [occurredAt, id, limit];
  const termConditions = terms
    .map((_, index) => `AND instr(search_text, ?${pageParameters.length + index + 1}) > 0`)
    .join(' ');
  const selects = SELECTS_BY_SCOPE[scope].map((select) => `${select} ${termConditions}`);
  return connection.getAllAsync(
    `${selects.join(' UNION ALL ')} ORDER BY occurredAt DESC, id DESC LIMIT ?3`,
    [...pageParameters, ...terms],
  );
}
