import { randomUUID } from 'node:crypto';
import { databaseConfigSchema, loadConfig } from '@treadcast/server/src/config.ts';
import { applyMigrations } from '@treadcast/server/src/db/migrations.ts';
import { connectMaintenancePool } from '@treadcast/server/src/db/pool.ts';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

const devConfigSchema = databaseConfigSchema.extend({
  DATABASE_URL: databaseConfigSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
});

export interface DevDatabase {
  name: string;
  url: string;
  pool: pg.Pool;
  /** Closes `pool` and deletes the database. */
  drop(): Promise<void>;
}

/** Runs one statement in the database that DATABASE_URL names, which is otherwise left untouched. */
export async function runAdminStatement(statement: string): Promise<void> {
  const pool = await connectMaintenancePool(loadConfig(devConfigSchema).DATABASE_URL);
  try {
    await pool.query(statement);
  } catch (error) {
    throw new Error(`"${statement}" failed at DATABASE_URL: ${(error as Error).message}`);
  } finally {
    await pool.end();
  }
}

/** Creates a database with a unique name on the server at DATABASE_URL. */
export async function createEmptyDatabase(): Promise<DevDatabase> {
  const name = `treadcast_temporary_${randomUUID().slice(0, 8)}`;
  const identifier = pg.escapeIdentifier(name);
  await runAdminStatement(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);

  const url = new URL(loadConfig(devConfigSchema).DATABASE_URL);
  url.pathname = name;
  const pool = await connectMaintenancePool(url.href);

  return {
    name,
    url: url.href,
    pool,
    async drop() {
      await pool.end();
      await runAdminStatement(`DROP DATABASE ${identifier} WITH (FORCE)`);
    },
  };
}

/** Creates a database as `createEmptyDatabase` does, and migrates it. */
export async function createDatabase(): Promise<DevDatabase> {
  const database = await createEmptyDatabase();
  await applyMigrations(database.pool);
  return database;
}
