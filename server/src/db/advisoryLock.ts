import type pg from 'pg';

/**
 * Runs `task` unless another connection holds `lockName`. PostgreSQL releases the lock with the
 * connection, so a killed process never blocks the next run.
 */
export async function runIfUnlocked(
  pool: pg.Pool,
  lockName: string,
  task: () => Promise<unknown>,
): Promise<void> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'SELECT pg_try_advisory_lock(hashtext($1)) AS "isAcquired"',
      [lockName],
    );
    if (rows[0]?.isAcquired) {
      await task();
    }
  } finally {
    const shouldDisconnect = true;
    client.release(shouldDisconnect);
  }
}
