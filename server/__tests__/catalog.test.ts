import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase } from '@treadcast/dev/database/databases.ts';
import { readCatalog, SHIPPED_CATALOG_PATH } from '../src/catalog/catalogCsv.ts';
import { upsertNetworks } from '../src/db/networks.ts';

const HEADER = 'id,name,town,region,country,lat,lon,drainage_class,terrain,has_exposure_split';
const ROW = 'vallee,Vallée,Québec,QC,CA,46.81,-71.21,moderate,loam,true';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

let directory;
beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'treadcast-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function parseCatalog(contents) {
  const path = join(directory, 'networks.csv');
  await writeFile(path, contents);
  return readCatalog(path);
}

test('every row of the shipped catalog is valid', async () => {
  expect(await readCatalog(SHIPPED_CATALOG_PATH)).toHaveLength(1626);
});

test('the time zone is derived from the coordinates', async () => {
  expect(await parseCatalog(CLEAN_FILE)).toMatchObject([{ time_zone: 'America/Toronto' }]);
});

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  [
    'other letter case',
    `${HEADER.toUpperCase()}\nVALLEE,Vallée,Québec,qc,ca,46.81,-71.21,Moderate,LOAM,TRUE`,
  ],
  ['padded cells', CLEAN_FILE.replaceAll(',', ' , ')],
  ['empty rows', `${HEADER}\n\n,,,,,,,,,\n${ROW}\n\n`],
  ['a title', `Trail networks, 2027\n\n${CLEAN_FILE}`],
])('a file with %s reads like the clean file', async (_variation, contents) => {
  expect(await parseCatalog(contents)).toEqual(await parseCatalog(CLEAN_FILE));
});

test.each([
  ['an unknown terrain', CLEAN_FILE.replace('loam', 'mud'), 'line 2, column terrain'],
  ['a latitude out of range', CLEAN_FILE.replace('46.81', '4681'), 'line 2, column lat'],
  ['another country', CLEAN_FILE.replace(',CA,', ',MX,'), 'line 2, column country'],
  [
    'coordinates in Panama',
    CLEAN_FILE.replace('46.81,-71.21', '9,-79.6'),
    'outside the US and Canada',
  ],
  ['a duplicate id', `${CLEAN_FILE}${ROW}`, 'line 3, column id: duplicate of line 2'],
  [
    'a status_url that is not HTTP',
    `${HEADER},status_url\n${ROW},data:text/html`,
    'line 2, column status_url',
  ],
  ['a malformed boundary', `${HEADER},boundary\n${ROW},{`, 'line 2, column boundary'],
  ['Latin-1 text', Buffer.from(CLEAN_FILE, 'latin1'), 'not UTF-8'],
])('a file with %s is refused', async (_fault, contents, expectedMessage) => {
  await expect(parseCatalog(contents)).rejects.toThrow(expectedMessage);
});

describe('importing over a stored network', () => {
  let database;
  beforeEach(async () => {
    database = await createDatabase();
    await importCatalog(`${HEADER},status_url\n${ROW},https://example.com/status`);
  });
  afterEach(() => database.drop());

  async function importCatalog(contents) {
    await upsertNetworks(database.pool, await parseCatalog(contents));
    return (await database.pool.query('SELECT * FROM networks')).rows;
  }

  test('updates it by id', async () => {
    expect(await importCatalog(CLEAN_FILE.replace('loam', 'clay'))).toMatchObject([
      { id: 'vallee', terrain: 'clay' },
    ]);
  });

  test('keeps the value of a column that the file lacks', async () => {
    expect(await importCatalog(CLEAN_FILE)).toMatchObject([
      { status_url: 'https://example.com/status' },
    ]);
  });

  test('clears the value of an empty cell', async () => {
    expect(await importCatalog(`${HEADER},status_url\n${ROW},`)).toMatchObject([
      { status_url: null },
    ]);
  });
});
