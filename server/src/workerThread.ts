import { parentPort } from 'node:worker_threads';
import { startWorker } from './jobs/worker.ts';
import { createProductionDependencies } from './productionDependencies.ts';

const dependencies = await createProductionDependencies();
const worker = await startWorker(dependencies);

parentPort?.once('message', async () => {
  await worker.stop();
  await dependencies.pool.end();
});
