const { createRequire } = require('node:module');

const { DATABASE_URL } = require('./environment');

// No HTTP route reads data out, so the tests query PostgreSQL with the server's own driver.
const { Client } = createRequire(require.resolve('../../server/package.json'))('pg');

/**
 * Returns what the server stores for the participant number that the app shows, or null.
 * @returns {Promise<{isWithdrawn: boolean, birthYearRange: string | null, records: object[]} | null>}
 */
async function readParticipant(participantNumber) {
  const client = new Client({ connectionString: DATABASE_URL });
  await client.connect();
  try {
    const { rows } = await client.query(
      `SELECT is_withdrawn AS "isWithdrawn", birth_year_range AS "birthYearRange",
         (SELECT coalesce(json_agg(json_build_object('key', key, 'dayOffset', day_offset,
            'values', payload) ORDER BY day_offset, key), '[]')
          FROM records WHERE records.export_id = participants.export_id) AS records
       FROM participants WHERE starts_with(encode(id_hash, 'hex'), $1)`,
      [participantNumber.replace('-', '').toLowerCase()],
    );
    return rows[0] ?? null;
  } finally {
    await client.end();
  }
}

module.exports = { readParticipant };
