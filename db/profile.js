/**
 * @typedef {object} Profile
 * @property {string} id
 * @property {'documentation' | 'research'} mode
 * @property {string} createdAt
 * @property {string | null} birthYearRange
 * @property {string | null} conditionCode A starter set's code; null when it was skipped.
 * @property {string | null} conditionLabel The typed name of a condition without a starter set.
 */

/** @returns {Promise<Profile | null>} */
export function getProfile(connection) {
  return connection.getFirstAsync(
    `SELECT id, mode, created_at AS createdAt, birth_year_range AS birthYearRange,
       condition_code AS conditionCode, condition_label AS conditionLabel
     FROM profile`,
  );
}

export function insertProfile(connection, { id, createdAt }) {
  return connection.runAsync(
    "INSERT INTO profile (id, mode, created_at) VALUES (?, 'documentation', ?)",
    [id, createdAt],
  );
}

export function updateCondition(connection, { conditionCode, conditionLabel }) {
  return connection.runAsync('UPDATE profile SET condition_code = ?, condition_label = ?', [
    conditionCode,
    conditionLabel,
  ]);
}

export function updateMode(connection, { mode, birthYearRange }) {
  return connection.runAsync('UPDATE profile SET mode = ?, birth_year_range = ?', [
    mode,
    birthYearRange,
  ]);
}
