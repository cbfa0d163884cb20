import { Worker } from 'node:worker_threads';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 2000;
const STOP_TIMEOUT_MS = 10_000;

/**
 * Runs `scriptUrl` in its own thread, so that a job never blocks a request, and restarts the thread
 * when it fails. graphile-worker leaves a rejection unhandled, which ends the thread, whenever the
 * database is unavailable as a job finishes.
 */
export function superviseWorkerThread(scriptUrl: URL, logger: Logger) {
  let isStopping = false;
  let restartTimer: NodeJS.Timeout | undefined;
  let current = startThread();

  function startThread() {
    const thread = new Worker(scriptUrl);
    thread.on('error', error => logger.error({ err: error }, 'Worker thread failed'));
    thread.on('exit', () => {
      if (!isStopping) {
        restartTimer = setTimeout(() => (current = startThread()), RESTART_DELAY_MS);
      }
    });
    return { thread, exited: new Promise(resolve => thread.on('exit', resolve)) };
  }

  return {
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      const terminateTimer = setTimeout(() => current.thread.terminate(), STOP_TIMEOUT_MS);
      current.thread.postMessage('stop');
      await current.exited;
      clearTimeout(terminateTimer);
    },
  };
}
