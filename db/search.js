import { MAX_DATE } from '../constants/dates';
import { foldText } from '../lib/foldText';

/**
 * @typedef {object} SearchResult
 * @property {'entry' | 'draft' | 'finding'} kind
 * @property {string} id A draft's ID is its date.
 * @property {string} occurredAt The date of an entry or a draft, or a finding's start timestamp.
 * @property {string | null} findingType
 * @property {string | null} title A finding's title.
 * @property {string} text The other searched texts: note or description, lab names and text answers.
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
      (SELECT group_concat(name, ' · ') FROM lab_values WHERE finding_id = findings.id),
      (SELECT group_concat(value ->> '$', ' · ')
       FROM finding_values JOIN modules ON modules.id = module_id
       WHERE finding_id = findings.id AND field_type = 'text')) AS text
  FROM findings
  WHERE (start_at, id) < (?1, ?2)`;

const SELECT_DRAFTS = `
  SELECT 'draft' AS kind, date AS id, date AS occurredAt, NULL AS findingType, NULL AS title,
    concat_ws(' · ', nullif(note, ''),
      (SELECT group_concat(input.value, ' · ')
       FROM json_each(inputs) AS input JOIN modules ON modules.id = input.key
       WHERE field_type = 'text')) AS text
  FROM entry_drafts`;

/** A draft is written on each keystroke and stores no search_text, so it is folded here. */
async function listMatchingDraftDates(connection, terms) {
  const drafts = await connection.getAllAsync(`${SELECT_DRAFTS} WHERE text <> ''`);
  return drafts
    .filter(({ text }) => {
      const foldedText = foldText(text);
      return terms.every((term) => foldedText.includes(term));
    })
    .map((draft) => draft.occurredAt);
}

/**
 * Lists one page of the records that contain every term, newest first. A date has at most one
 * diary result: its draft if that matches, since the editor opens on the draft.
 * @param {{terms: string[], scope: 'all' | 'entries' | 'findings', after: SearchResult | null, limit: number}} parameters
 *   terms must be folded. They are matched with instr, in which % and _ are ordinary characters.
 * @returns {Promise<SearchResult[]>}
 */
export async function searchRecords(connection, { terms, scope, after, limit }) {
  if (terms.length === 0) return [];
  const { occurredAt, id } = after ?? FIRST_PAGE_CURSOR;
  const draftDates = scope === 'findings' ? [] : await listMatchingDraftDates(connection, terms);
  const pageParameters = [occurredAt, id, limit, JSON.stringify(draftDates)];
  const termCondition = terms
    .map((_, index) => `instr(search_text, ?${pageParameters.length + index + 1}) > 0`)
    .join(' AND ');
  const draftCondition = 'date IN (SELECT value FROM json_each(?4))';

  const entries = `${SELECT_ENTRIES} AND ${termCondition} AND NOT ${draftCondition}`;
  const drafts = `${SELECT_DRAFTS} WHERE date < ?1 AND ${draftCondition}`;
  const findings = `${SELECT_FINDINGS} AND ${termCondition}`;
  const selectsByScope = {
    all: [entries, drafts, findings],
    entries: [entries, drafts],
    findings: [findings],
  };
  return connection.getAllAsync(
    `${selectsByScope[scope].join(' UNION ALL ')} ORDER BY occurredAt DESC, id DESC LIMIT ?3`,
    [...pageParameters, ...terms],
  );
}
