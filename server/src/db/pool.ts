import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or the client of an open transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

const CONNECTION_TIMEOUT_MS = 5000;
/** Without it, connections that a failover leaves unanswered would fill the pool. */
const QUERY_TIMEOUT_MS = 30_000;

/** Creates a pool and checks one connection. The error names the cause, and never the URL's value. */
async function openPool(config: pg.PoolConfig, logger?: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // An 'error' event with no listener would end the process when PostgreSQL drops a connection.
  const logConnectionError = (error: Error) =>
    logger?.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    // A host with several addresses fails with an AggregateError, which has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
  return pool;
}

export function connectPool(databaseUrl: string, logger?: Logger): Promise<pg.Pool> {
  return openPool({ connectionString: databaseUrl, query_timeout: QUERY_TIMEOUT_MS }, logger);
}

/** Has no query timeout, because a migration or an import can take long. */
export function connectMaintenancePool(databaseUrl: string): Promise<pg.Pool> {
  return openPool({ connectionString: databaseUrl });
}

export async function runInTransaction<T>(
  pool: pg.Pool,
  runQueries: (client: pg.PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
