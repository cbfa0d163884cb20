import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@treadcast/common';
import { createEmptyDatabase } from '@treadcast/dev/database/databases.ts';
import { runProgram } from '@treadcast/dev/production/deployment.ts';
import { startFakeWeatherServer } from '@treadcast/dev/weather/fakeWeatherServer.ts';
import { generateWeather } from '@treadcast/dev/weather/generateWeather.ts';
import { applyMigrations } from '../src/db/migrations.ts';
import { upsertNetworks } from '../src/db/networks.ts';
import { getWeatherCoverage } from '../src/db/weatherHistory.ts';
import { buildCatalogNetwork } from './support/testServer.ts';

const HEADER = 'id,name,town,region,country,lat,lon,drainage_class,terrain,has_exposure_split';
const ROW = 'dupont,DuPont,Brevard,NC,US,35.2,-82.6,fast,rocky,true';

let database;
let weatherServer;
let directory;
beforeEach(async () => {
  database = await createEmptyDatabase();
  weatherServer = await startFakeWeatherServer(systemClock, generateWeather);
  directory = await mkdtemp(join(tmpdir(), 'treadcast-'));
});
afterEach(() =>
  Promise.all([database.drop(), weatherServer.stop(), rm(directory, { recursive: true })]),
);

function runScript(name, ...scriptArguments) {
  return runProgram('npm', ['run', '--silent', name, '--', ...scriptArguments], {
    env: { ...process.env, DATABASE_URL: database.url, WEATHER_API_URL: weatherServer.url },
  });
}

async function importRows(rows) {
  const path = join(directory, 'networks.csv');
  await writeFile(path, [HEADER, ...rows].join('\n'));
  return runScript('import-networks', path);
}

test('migrate applies every migration', async () => {
  await runScript('migrate');
  expect(await applyMigrations(database.pool)).toEqual([]);
});

test('import-networks before migrate names the missing step', async () => {
  await expect(importRows([ROW])).rejects.toThrow('Run "npm run migrate"');
});

describe('with one stored network', () => {
  beforeEach(async () => {
    await applyMigrations(database.pool);
    await upsertNetworks(database.pool, [buildCatalogNetwork()]);
  });

  test('import-networks adds the rows of its file', async () => {
    await importRows([ROW]);
    expect(await getWeatherCoverage(database.pool)).toMatchObject({ networkCount: 2 });
  });

  test('import-networks stores no row of a file that has a bad one', async () => {
    const badRow = ROW.replace('dupont', 'other').replace('rocky', 'mud');
    await expect(importRows([ROW, badRow])).rejects.toThrow('line 3, column terrain');
    expect(await getWeatherCoverage(database.pool)).toMatchObject({ networkCount: 1 });
  });

  test('refresh-weather reports its progress', async () => {
    expect((await runScript('refresh-weather')).stdout).toContain('Refreshed 1 of 1 networks');
  });

  test('refresh-weather fails if a network was not refreshed', async () => {
    weatherServer.faults = [{ status: 401 }];
    await expect(runScript('refresh-weather')).rejects.toThrow('not refreshed');
  });
});
