import { MAX_DATE } from '../../constants/dates';
import { listModules } from '../modules';
import { getProfile } from '../profile';
import { getResearchIdentity } from './identity';

/**
 * A row of research_records with the current content of its entry or finding.
 * @typedef {object} RecordSource
 * @property {string} sourceId
 * @property {string} key
 * @property {string | null} date
 * @property {string} recordId
 * @property {boolean} isDeleted
 * @property {boolean} isSent
 * @property {Record<string, unknown>} entryValues By module ID.
 * @property {object | null} finding The fields of a Finding that buildRecord reads.
 */

// Notes, titles, descriptions, reference ranges, photos and drafts are not selected.
const SELECT_SOURCES = `
  SELECT source_id AS sourceId, record_key AS key, date, record_id AS recordId,
    is_deleted AS isDeleted, is_sent AS isSent,
    (SELECT json_group_object(module_id, json(value))
     FROM entries JOIN entry_values ON entry_id = entries.id
     WHERE entries.date = source_id) AS entryValues,
    (SELECT json_object('type', type, 'startAt', start_at, 'endAt', end_at, 'severity', severity,
       'episodeCount', episode_count,
       'values', json((SELECT json_group_object(module_id, json(value))
         FROM finding_values WHERE finding_id = findings.id)),
       'labValues', json((SELECT json_group_array(json_object('name', name, 'unit', unit,
           'comparator', comparator, 'value', value) ORDER BY position)
         FROM lab_values WHERE finding_id = findings.id)))
     FROM findings WHERE findings.id = source_id) AS finding
  FROM research_records`;

/** @returns {Promise<RecordSource[]>} */
async function querySources(connection, clauses, parameters = []) {
  const rows = await connection.getAllAsync(`${SELECT_SOURCES} ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    isDeleted: row.isDeleted === 1,
    isSent: row.isSent === 1,
    entryValues: JSON.parse(row.entryValues),
    finding: JSON.parse(row.finding),
  }));
}

/** Lists the records of batchId, then queued records outside any batch, up to limit in all. */
export async function listBatchCandidates(connection, batchId, limit) {
  const members = await querySources(connection, 'WHERE batch_id = ?', [batchId]);
  const unbatched = await querySources(
    connection,
    'WHERE batch_id IS NULL AND is_sent = 0 LIMIT ?',
    [limit - members.length],
  );
  return [...members, ...unbatched];
}

/** Lists a page of the shared entries and findings, newest first. after is the last source. */
export function listDatedSources(connection, { after, limit }) {
  return querySources(
    connection,
    `WHERE (date, source_id) < (?, ?) AND is_deleted = 0
     ORDER BY date DESC, source_id DESC LIMIT ?`,
    [after?.date ?? MAX_DATE, after?.sourceId ?? '', limit],
  );
}

export async function getProfileSource(connection) {
  const [source] = await querySources(connection, "WHERE source_id = 'profile'");
  return source ?? null;
}

/** Returns what a payload needs besides its sources, or null in documentation mode. */
export async function getPayloadContext(connection) {
  const identity = await getResearchIdentity(connection);
  if (!identity) return null;
  const { birthYearRange, conditionCode } = await getProfile(connection);
  const modules = await listModules(connection);
  return { ...identity, birthYearRange, conditionCode, modules };
}
