import { spawnSync } from 'node:child_process';
import { setUpCsvDirectory, WEATHER_HEADER } from '../support/weatherFiles.ts';

const directory = setUpCsvDirectory();

function runForTerrain(command, terrain, path) {
  const commandArguments = ['--terrain', terrain, '--drainage', 'moderate', path];
  return spawnSync('npm', ['run', '--silent', command, '--', ...commandArguments], {
    encoding: 'utf8',
  });
}

describe('npm run score', () => {
  test('prints one row per input hour, with empty cells where there is no estimate', async () => {
    const path = await directory.writeCsv([
      WEATHER_HEADER,
      '2026-07-01T00:00:00Z,10,20,100,0,0',
      '2026-07-01T01:00:00Z,0,20,100,0,0',
      '2026-07-01T02:00:00Z,,20,100,0,0',
    ]);
    expect(runForTerrain('score', 'loam', path).stdout.trimEnd().split('\n')).toEqual([
      'time,score,verdict,surface_state,rain_penalty,drying_bonus,cold_penalty',
      '2026-07-01T00:00:00Z,60,RIDEABLE,RAINING,40.00,0.00,0.00',
      '2026-07-01T01:00:00Z,61,RIDEABLE,NORMAL,38.90,0.00,0.00',
      '2026-07-01T02:00:00Z,,,,,,',
    ]);
  });

  test('an unknown terrain fails with the valid values', () => {
    expect(runForTerrain('score', 'mud', 'weather.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--terrain must be one of'),
    });
  });

  test('an invalid file fails with its line and prints no rows', async () => {
    const path = await directory.writeCsv([WEATHER_HEADER, '2026-07-01T00:00:00Z,x,20,100,0,0']);
    expect(runForTerrain('score', 'loam', path)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('line 2, column precip_mm'),
    });
  });
});

describe('npm run evaluate', () => {
  const LABELLED_HEADER = `${WEATHER_HEADER},wet_count,dry_count`;

  test('reports both models per file, per season and overall', async () => {
    // 6 mm of snow has a baseScore of 76, and a score of 59.
    await directory.writeCsv(
      [
        LABELLED_HEADER,
        '2026-01-01T00:00:00Z,0,-1,100,0,0,0,1',
        '2026-01-01T01:00:00Z,6,-1,100,0,0,1,0',
      ],
      'snow.csv',
    );
    await directory.writeCsv([LABELLED_HEADER, '2026-07-01T00:00:00Z,0,20,100,0,0,1,1'], 'tie.csv');

    const { stdout } = runForTerrain('evaluate', 'loam', directory.path);
    const [fullTable, baseTable] = stdout.replace(/ +/g, ' ').split('\n\n');
    expect(fullTable.split('\n')).toEqual([
      'Full model AUC false ride false wait balanced error',
      'snow.csv 1.000 0.000 0.000 0.000',
      'tie.csv 0.500 1.000 0.000 0.500',
      'Winter (Dec-Mar) 1.000 0.000 0.000 0.000',
      'Spring (Apr-May) - - - -',
      'Summer (Jun-Aug) 0.500 1.000 0.000 0.500',
      'Autumn (Sep-Nov) - - - -',
      'Overall 0.750 0.500 0.000 0.250',
    ]);
    expect(baseTable).toContain('snow.csv 1.000 1.000 0.000 0.500');
  });

  test('a file without labels fails with the missing columns', async () => {
    await directory.writeCsv([WEATHER_HEADER, '2026-07-01T00:00:00Z,0,20,100,0,0']);
    expect(runForTerrain('evaluate', 'loam', directory.path).stderr).toContain(
      'line 1: missing column wet_count, dry_count',
    );
  });

  test('a directory without CSV files fails', () => {
    expect(runForTerrain('evaluate', 'loam', directory.path).stderr).toContain('has no .csv file');
  });
});
