import { readCatalog, SHIPPED_CATALOG_PATH } from '../src/catalog/catalogCsv.ts';
import { startTestServer } from './support/testServer.ts';

let server;
beforeAll(async () => {
  server = await startTestServer({ networks: await readCatalog(SHIPPED_CATALOG_PATH) });
});
afterAll(() => server.stop());

async function searchLabels(q) {
  const { body } = await server.createClient().get('/networks/search').query({ q }).expect(200);
  return body.networks.map(({ name, town, region }) => `${name}, ${town}, ${region}`);
}

test.each([
  ['any case', 'BENT creek', /^Bent Creek/],
  ['prefixes', 'kingd tr', /^Kingdom Trails/],
  ['no accents or hyphens', 'vallee bras du nord', /^Vallée Bras-du-Nord/],
  ['no apostrophe', 'phils world', /^Phil's World/],
  ['a typographic apostrophe', 'Phil’s World', /^Phil's World/],
  ['a trailing state code', 'bentonville ar', /Bentonville, AR$/],
  ['Mt for Mount', 'mt fromme', /^Mount Fromme/],
  ['St. for Saint', 'st. george ut', /Saint George, UT$/],
  ['a missing space', 'bentcreek', /^Bent Creek/],
  ['an added "trails"', 'bent creek trails', /^Bent Creek/],
  ['a missing letter', 'bentonvile', /Bentonville/],
  ['transposed letters', 'kingodm trails', /^Kingdom Trails/],
  ['a wrong letter in an unfinished word', 'bentinv', /Bentonville/],
])('search accepts %s', async (_variation, q, expected) => {
  expect((await searchLabels(q))[0]).toMatch(expected);
});

test.each(['%', '_', '%%%%', 'b_', "'; DROP TABLE networks; --", '\\ ! :* (', 'zzzzqqqq'])(
  '%s finds nothing',
  async q => {
    expect(await searchLabels(q)).toEqual([]);
  },
);
