import { databaseConfigSchema, loadConfig } from '../config.ts';
import { applyMigrations } from '../db/migrations.ts';
import { connectMaintenancePool } from '../db/pool.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const pool = await connectMaintenancePool(loadConfig(databaseConfigSchema).DATABASE_URL);
  const migrationNames = await applyMigrations(pool);
  await pool.end();
  migrationNames.forEach(name => console.log(`Applied ${name}`));
  console.log('The database schema is up to date.');
});
