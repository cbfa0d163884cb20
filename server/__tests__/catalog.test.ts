import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase } from '@treadcast/dev/database/databases.ts';
import { parse } from 'csv-parse/sync';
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

test('the shipped catalog reads the same as a spreadsheet with a French locale saves it', async () => {
  const formatCell = cell =>
    Number(cell)
      ? cell.replace('.', ',')
      : cell.replace(/^(true|false)$/, word => (word === 'true' ? 'VRAI' : 'FAUX'));
  const lines = parse(await readFile(SHIPPED_CATALOG_PATH)).map(cells =>
    cells.map(formatCell).join(';'),
  );
  const contents = ['\uFEFFRéseaux, 2027;;', ';;', ...lines, ';;'].join('\r\n');
  expect(await parseCatalog(contents)).toEqual(await readCatalog(SHIPPED_CATALOG_PATH));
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
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['quoted cells', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"')],
  ['spaces in column names', CLEAN_FILE.replaceAll('_', ' ')],
  ['a column of notes and an empty column', `notes,${HEADER},\n"Ask, then\nedit",${ROW},`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a typographic minus sign', CLEAN_FILE.replace('-71', '−71')],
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
  ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le'), 'not UTF-8'],
  [
    'UTF-8 that was opened as Latin-1',
    Buffer.from(CLEAN_FILE).toString('latin1'),
    'line 2, column name: the text was decoded with the wrong encoding',
  ],
  ['a region of the other country', CLEAN_FILE.replace('QC', 'VT'), 'line 2, column region'],
  [
    'unquoted decimal commas between commas',
    CLEAN_FILE.replaceAll('.', ','),
    'line 2: expected 10 cells, found 12',
  ],
  ['digit grouping', CLEAN_FILE.replace('46.81', '46.810.000'), 'line 2, column lat'],
  ['a repeated column', `${HEADER},Lat\n${ROW},47`, 'line 1: duplicate column lat'],
  ['a missing column', CLEAN_FILE.replace('town', 'city'), 'line 1: missing column town'],
  ['an unclosed quote', CLEAN_FILE.replace('Vallée', '"Vallée'), 'Quote Not Closed'],
  ['no rows', HEADER, 'no rows below its header'],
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
