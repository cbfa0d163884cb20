import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';

// Resolved through the package, because the build moves this module to another directory.
const MANIFEST_PATH = createRequire(import.meta.url).resolve('@treadcast/server/package.json');
const MIGRATIONS_DIRECTORY = join(MANIFEST_PATH, '../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: pg.Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(pool: pg.Pool): Promise<string[]> {
  const table = await pool.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
  if (table.rowCount === 0) {
    return [];
  }
  const { rows } = await pool.query<{ name: string }>('SELECT name FROM migrations');
  return rows.map(row => row.name);
}

export async function assertMigrated(pool: pg.Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingName = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(`The database lacks migration ${pendingName}. Run "npm run migrate".`);
  }
}
