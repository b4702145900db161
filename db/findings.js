import { addDays } from '../lib/dates';
import { replaceFindingChildren } from './findingChildren';
import { buildSearchText } from './searchText';

/** @typedef {import('../lib/findings/createFinding').Finding} Finding */

const SPAN_COLUMNS = `type, start_at AS startAt, end_at AS endAt, is_ongoing AS isOngoing,
  episode_count AS episodeCount,
  (SELECT count(*) FROM doses WHERE finding_id = findings.id) AS doseCount`;

// ?1 is the first date of the range, and ?2 the date after its last. Each branch is one index
// range, whereas an OR of the three conditions scans every earlier finding.
const RANGE_CONDITION = `rowid IN (
  SELECT rowid FROM findings WHERE start_at >= ?1 AND start_at < ?2
  UNION ALL
  SELECT rowid FROM findings INDEXED BY findings_by_end WHERE end_date >= ?1 AND start_at < ?1
  UNION ALL
  SELECT rowid FROM findings WHERE is_ongoing = 1 AND start_at < ?2
)`;

// The children are aggregated in SQL, so a list costs one query and one row per finding.
const SELECT_FINDINGS = `
  SELECT id, title, description, severity, ${SPAN_COLUMNS},
    created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_object(module_id, json(value))
     FROM finding_values WHERE finding_id = findings.id) AS "values",
    (SELECT json_group_array(json_object('id', id, 'name', name, 'comparator', comparator,
       'value', value, 'unit', unit, 'refLow', ref_low, 'refHigh', ref_high) ORDER BY position)
     FROM lab_values WHERE finding_id = findings.id) AS labValues,
    (SELECT json_group_array(json_object('id', id, 'fileName', file_name) ORDER BY position)
     FROM attachments WHERE finding_id = findings.id) AS attachments
  FROM findings`;

/**
 * Lists whole findings. clauses is the SQL that follows FROM findings, with bound parameters.
 * @returns {Promise<Finding[]>}
 */
async function queryFindings(connection, clauses, parameters = []) {
  const rows = await connection.getAllAsync(`${SELECT_FINDINGS} ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    isOngoing: row.isOngoing === 1,
    values: JSON.parse(row.values),
    labValues: JSON.parse(row.labValues),
    attachments: JSON.parse(row.attachments),
  }));
}

/** @returns {Promise<Finding | null>} */
export async function getFinding(connection, findingId) {
  const [finding] = await queryFindings(connection, 'WHERE id = ?', [findingId]);
  return finding ?? null;
}

/** Lists all findings, oldest first. */
export function listFindings(connection) {
  return queryFindings(connection, 'ORDER BY start_at, id');
}

/** Lists the findings that touch the inclusive date range, oldest first. */
export function listFindingsInRange(connection, { startDate, endDate }) {
  return queryFindings(connection, `WHERE ${RANGE_CONDITION} ORDER BY start_at, id`, [
    startDate,
    addDays(endDate, 1),
  ]);
}

/**
 * Lists the episodes that touch the inclusive date range, with only their times and counts.
 * @returns {Promise<Pick<Finding, 'type' | 'startAt' | 'endAt' | 'isOngoing' | 'episodeCount' | 'doseCount'>[]>}
 */
export async function listEpisodeSpans(connection, { startDate, endDate }) {
  // The unary plus keeps SQLite from scanning every episode through findings_by_type.
  const rows = await connection.getAllAsync(
    `SELECT ${SPAN_COLUMNS} FROM findings WHERE ${RANGE_CONDITION} AND +type = 'episode'`,
    [startDate, addDays(endDate, 1)],
  );
  return rows.map((row) => ({ ...row, isOngoing: row.isOngoing === 1 }));
}

/**
 * Lists one page of findings, newest first.
 * @param {{type: string | null, after: Finding | null, limit: number}} page after is the last
 *   finding of the previous page.
 */
export function listFindingsPage(connection, { type, after, limit }) {
  const conditions = [
    type && { sql: 'type = ?', parameters: [type] },
    after && { sql: '(start_at, id) < (?, ?)', parameters: [after.startAt, after.id] },
  ].filter(Boolean);
  const where = conditions.map((condition) => condition.sql).join(' AND ') || 'TRUE';
  return queryFindings(connection, `WHERE ${where} ORDER BY start_at DESC, id DESC LIMIT ?`, [
    ...conditions.flatMap((condition) => condition.parameters),
    limit,
  ]);
}

/** Lists the ongoing episodes, newest first. */
export function listOngoingEpisodes(connection) {
  return queryFindings(connection, 'WHERE is_ongoing = 1 ORDER BY start_at DESC');
}

export function deleteFinding(connection, findingId) {
  return connection.runAsync('DELETE FROM findings WHERE id = ?', [findingId]);
}

/**
 * Inserts or updates a finding and replaces its values, lab values and attachments.
 * @param {Finding} finding
 */
export async function upsertFinding(connection, finding) {
  const labNames = finding.labValues.map((labValue) => labValue.name);
  const texts = [finding.title, finding.description, ...labNames];
  const searchText = await buildSearchText(connection, texts, finding.values);
  await connection.runAsync(
    `INSERT INTO findings (id, type, title, description, start_at, end_at, is_ongoing, severity,
       episode_count, search_text, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET type = excluded.type, title = excluded.title,
       description = excluded.description, start_at = excluded.start_at, end_at = excluded.end_at,
       is_ongoing = excluded.is_ongoing, severity = excluded.severity,
       episode_count = excluded.episode_count, search_text = excluded.search_text,
       updated_at = excluded.updated_at`,
    [
      finding.id,
      finding.type,
      finding.title,
      finding.description,
      finding.startAt,
      finding.endAt,
      Number(finding.isOngoing),
      finding.severity,
      finding.episodeCount,
      searchText,
      finding.createdAt,
      finding.updatedAt,
    ],
  );
  await replaceFindingChildren(connection, finding);
}

/** Returns the date of the latest doctor visit before date, or null. */
export async function getLastVisitDate(connection, date) {
  const row = await connection.getFirstAsync(
    `SELECT start_date AS date FROM findings
     WHERE type = 'visit' AND start_at < ?
     ORDER BY start_at DESC LIMIT 1`,
    [date],
  );
  return row?.date ?? null;
}
