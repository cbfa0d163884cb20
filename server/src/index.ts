import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { assertMigrated } from './db/migrations.ts';
import { startHttpServer } from './httpServer.ts';
import { superviseWorkerThread } from './jobs/workerSupervisor.ts';
import { createProductionDependencies } from './productionDependencies.ts';

const WORKER_SCRIPT_URL = new URL('./workerThread.js', import.meta.url);

/** Keeps listening, because npm forwards a signal that its process group has received already. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const dependencies = await createProductionDependencies();
  const { config, logger, pool } = dependencies;
  await assertMigrated(pool);

  const role = config.SERVER_ROLE;
  const address = { host: config.HOST, port: config.PORT };
  const api = role === 'worker' ? null : await startHttpServer(createApp(dependencies), address);
  const worker = role === 'api' ? null : superviseWorkerThread(WORKER_SCRIPT_URL, logger);
  const stopSignal = waitForStopSignal();
  logger.info({ role, port: api?.port }, 'Server started');

  await stopSignal;
  logger.info('Server stopping');
  await Promise.all([api?.stop(), worker?.stop()]);
  await pool.end();
  logger.info('Server stopped');
});
