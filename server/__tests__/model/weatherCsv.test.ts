import { readWeatherCsv } from '../../src/weather/weatherCsv.ts';
import { setUpCsvDirectory, WEATHER_HEADER } from '../support/weatherFiles.ts';

const FIRST_ROW = '2026-10-04T13:00:00Z,1.5,-2,80,100,12';
const FIRST_ROW_RECORD = {
  startMs: Date.parse('2026-10-04T13:00:00Z'),
  series: { precipMm: [1.5], tempC: [-2], humidityPct: [80], solarWm2: [100], windKph: [12] },
};

const directory = setUpCsvDirectory();

async function readLines(...lines) {
  return readWeatherCsv(await directory.writeCsv(lines));
}

test('reads each column into its variable', async () => {
  expect(await readLines(WEATHER_HEADER, FIRST_ROW)).toEqual(FIRST_ROW_RECORD);
});

test('reads a file with a title, semicolons and decimal commas', async () => {
  const record = await readLines(
    '\uFEFFStation 12',
    'Time;Precip mm;Temp C;Humidity pct;Solar Wm2;Wind kph',
    '2026-10-04T13:00:00Z;1,5;-2;80;100;12',
  );
  expect(record).toEqual(FIRST_ROW_RECORD);
});

test.each([
  '2026-10-04T13:00Z',
  '2026-10-04T13:00:00.000Z',
  '2026-10-04 13:00:00+00:00',
  '2026-10-04 09:00:00-04',
  '2026-10-04T10:30:00-0230',
])('reads the time %s', async time => {
  expect(await readLines(WEATHER_HEADER, `${time},1.5,-2,80,100,12`)).toEqual(FIRST_ROW_RECORD);
});

test('an empty cell is a missing value', async () => {
  const { series } = await readLines(WEATHER_HEADER, FIRST_ROW, '2026-10-04T14:00:00Z,,5,80,0,0');
  expect(series.precipMm).toEqual([1.5, null]);
});

test('a skipped hour is a missing value', async () => {
  const { series } = await readLines(WEATHER_HEADER, FIRST_ROW, '2026-10-04T15:00:00Z,0,5,80,0,0');
  expect(series.precipMm).toEqual([1.5, null, 0]);
});

test('a missing column is an error that names the line and the column', async () => {
  await expect(readLines(WEATHER_HEADER.replace('precip_mm', 'rain'), FIRST_ROW)).rejects.toThrow(
    'line 1: missing column precip_mm',
  );
});

test('a column with no value is an error', async () => {
  await expect(readLines(WEATHER_HEADER, '2026-10-04T13:00:00Z,0,5,80,0,')).rejects.toThrow(
    'column wind_kph: every cell is empty',
  );
});

test.each([
  ['an unreadable value', '2026-10-04T14:00:00Z,trace,5,80,0,0', 'precip_mm: expected a number'],
  [
    'a missing-value code',
    '2026-10-04T14:00:00Z,0,-9999,80,0,0',
    'temp_c: expected a number from -90 to 60',
  ],
  [
    'a time with no offset',
    '2026-10-04T14:00:00,0,5,80,0,0',
    'time: expected an ISO time with an offset',
  ],
  ['an invalid date', '2026-11-31T14:00:00Z,0,5,80,0,0', 'time: expected an ISO time'],
  ['an earlier hour', '2026-10-04T12:00:00Z,0,5,80,0,0', 'time: expected a later hour'],
  ['a repeated hour', FIRST_ROW, 'time: expected a later hour'],
  ['a half-hour step', '2026-10-04T13:30:00Z,0,5,80,0,0', 'time: expected a whole number of hours'],
  ['a mistyped year', '2926-10-04T14:00:00Z,0,5,80,0,0', 'time: the file exceeds the limit'],
])('%s is an error that names the line', async (_name, row, expectedMessage) => {
  await expect(readLines(WEATHER_HEADER, FIRST_ROW, row)).rejects.toThrow(
    `line 3, column ${expectedMessage}`,
  );
});
