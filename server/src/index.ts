import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { startHttpServer } from './httpServer.ts';
import { createProductionDependencies } from './productionDependencies.ts';

/** Runs the jobs in their own thread, so that a refresh never blocks a request. */
function startWorkerThread() {
  const thread = new Worker(new URL('./workerThread.js', import.meta.url));
  return {
    async stop() {
      thread.postMessage('stop');
      await once(thread, 'exit');
    },
  };
}

await runCommand(async () => {
  const dependencies = await createProductionDependencies();
  const { config, logger, pool } = dependencies;
  const address = { host: config.HOST, port: config.PORT };

  const api =
    config.SERVER_ROLE === 'worker'
      ? null
      : await startHttpServer(createApp(dependencies), address);
  const worker = config.SERVER_ROLE === 'api' ? null : startWorkerThread();
  logger.info({ role: config.SERVER_ROLE, port: api?.port }, 'Server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([api?.stop(), worker?.stop()]);
  await pool.end();
  logger.info('Server stopped');
});
