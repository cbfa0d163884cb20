import { makeWorkerUtils } from 'graphile-worker';
import type pg from 'pg';

/** graphile-worker keeps a job after its last attempt. The log already holds its error. */
export async function deleteFailedJobs(pool: pg.Pool): Promise<void> {
  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await workerUtils.release();
  }
}
