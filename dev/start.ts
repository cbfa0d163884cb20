import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { HOUR_MS } from '@treadcast/common';
import { readCatalog, SHIPPED_CATALOG_PATH } from '@treadcast/server/src/catalog/catalogCsv.ts';
import { runCommand } from '@treadcast/server/src/cli/runCommand.ts';
import { refreshWeather } from '@treadcast/server/src/jobs/refreshWeather.ts';
import { startWorker } from '@treadcast/server/src/jobs/worker.ts';
import { readWeatherCsv, weatherRowSchema } from '@treadcast/server/src/weather/weatherCsv.ts';
import { createServer } from 'vite';
import { DEV_API_PORT, METRO_PORT, PREVIEW_PORT } from './ports.ts';
import { startDevServer, type DevServer, type DevServerOptions } from './server/devServer.ts';
import { previewConfig } from './previewConfig.ts';
import { createReplaySource } from './weather/weatherSource.ts';

async function readReplayOptions(): Promise<Partial<DevServerOptions>> {
  const { 'weather-file': path, 'replay-time': replayTime } = parseArgs({
    options: { 'weather-file': { type: 'string' }, 'replay-time': { type: 'string' } },
  }).values;
  if (!path && !replayTime) {
    return {};
  }
  const startTimeMs = weatherRowSchema.shape.time.safeParse(replayTime).data;
  if (!path || startTimeMs === undefined) {
    throw new Error('Usage: npm run dev -- --weather-file FILE --replay-time 2026-10-04T13:00:00Z');
  }
  const record = await readWeatherCsv(path);
  const endMs = record.startMs + record.series.precipMm.length * HOUR_MS;
  if (startTimeMs < record.startMs || startTimeMs >= endMs) {
    const range = [record.startMs, endMs].map(timeMs => new Date(timeMs).toISOString());
    throw new Error(`--replay-time is outside ${path}, which covers ${range.join(' to ')}`);
  }
  return {
    startTimeMs,
    weatherSource: createReplaySource(record),
    weatherSourceName: `Replay of ${basename(path)}`,
  };
}

function startMetro(host: string): void {
  const cliPath = fileURLToPath(new URL('../node_modules/react-native/cli.js', import.meta.url));
  const metro = spawn(
    process.execPath,
    [cliPath, 'start', '--no-interactive', '--host', host, '--port', String(METRO_PORT)],
    {
      cwd: new URL('../mobile', import.meta.url),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.once('exit', () => metro.kill());
}

/** Starts Metro, the preview and the jobs, and runs them until `signal` aborts. */
async function runUntilAborted(
  { url, dependencies }: DevServer,
  host: string,
  signal: AbortSignal,
) {
  startMetro(host);
  const preview = await createServer(previewConfig);
  await preview.listen(PREVIEW_PORT);

  await refreshWeather(dependencies, {
    signal,
    onProgress: ({ refreshedCount, totalCount }) =>
      process.stdout.write(`\rLoading weather: ${refreshedCount} of ${totalCount} networks`),
  });
  const worker = await startWorker(dependencies);
  console.log(
    `\n\nPreview  http://127.0.0.1:${PREVIEW_PORT}\nAPI      ${url}\nMetro    http://${host}:${METRO_PORT}`,
  );

  await once(signal, 'abort');
  await worker.stop();
}

await runCommand(async () => {
  const replayOptions = await readReplayOptions();
  const networks = await readCatalog(SHIPPED_CATALOG_PATH);
  const host = process.env.DEV_API_HOST ?? '127.0.0.1';
  const server = await startDevServer({ ...replayOptions, networks, host, port: DEV_API_PORT });
  // Vite passes variables with this prefix to the preview.
  process.env.VITE_API_URL = server.url.replace('0.0.0.0', '127.0.0.1');

  const shutdownController = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdownController.abort());
  }
  try {
    await runUntilAborted(server, host, shutdownController.signal);
  } finally {
    await server.stop();
  }
  process.exit(0);
});
