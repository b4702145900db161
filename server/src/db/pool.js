import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 15_000;

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention. 25006 is a write on a standby, as during a failover.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super('The database is unavailable', { cause });
  }
}

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases a participant's row lock if this instance disappears during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle
  // clients, so a checked-out client needs a listener of its own.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  return pool;
}

function isTransientFailure(error) {
  if (!(error instanceof DrizzleQueryError)) return false;
  // A cause without SQLSTATE comes from the socket or from query_timeout.
  const { cause } = error;
  return !(cause instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(cause.code);
}

/**
 * Calls `operation` with a Drizzle database bound to one pooled connection. Drizzle's own
 * checkout is not used because it leaks the connection when BEGIN fails.
 */
export async function withDatabase(pool, operation) {
  const client = await pool.connect().catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  try {
    const result = await operation(drizzle(client));
    client.release();
    return result;
  } catch (error) {
    // Passing the error destroys the connection, whose transaction state is unknown.
    client.release(error);
    throw isTransientFailure(error) ? new DatabaseUnavailableError(error) : error;
  }
}

export function withTransaction(pool, operation) {
  return withDatabase(pool, (db) => db.transaction(operation));
}
