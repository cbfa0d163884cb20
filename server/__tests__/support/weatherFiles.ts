import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const WEATHER_HEADER = 'time,precip_mm,temp_c,humidity_pct,solar_wm2,wind_kph';

/** Gives each test of the calling file an empty temporary directory. */
export function setUpCsvDirectory() {
  const directory = {
    path: '',
    async writeCsv(lines, fileName = 'weather.csv') {
      const path = join(directory.path, fileName);
      await writeFile(path, lines.join('\n'));
      return path;
    },
  };
  beforeEach(async () => {
    directory.path = await mkdtemp(join(tmpdir(), 'treadcast-'));
  });
  afterEach(() => rm(directory.path, { recursive: true }));
  return directory;
}
