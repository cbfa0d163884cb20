import { parseArgs } from 'node:util';
import { readCatalog, SHIPPED_CATALOG_PATH } from '../catalog/catalogCsv.ts';
import { databaseConfigSchema, loadConfig } from '../config.ts';
import { assertMigrated } from '../db/migrations.ts';
import { upsertNetworks } from '../db/networks.ts';
import { connectMaintenancePool } from '../db/pool.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length > 1) {
    throw new Error('Usage: npm run import-networks [-- FILE]');
  }
  const networks = await readCatalog(positionals[0] ?? SHIPPED_CATALOG_PATH);
  const pool = await connectMaintenancePool(loadConfig(databaseConfigSchema).DATABASE_URL);
  await assertMigrated(pool);
  await upsertNetworks(pool, networks);
  await pool.end();
  console.log(`Imported ${networks.length} networks.`);
});
