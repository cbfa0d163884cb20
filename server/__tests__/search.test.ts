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
  ['a trailing state name', 'moab utah', /Moab, UT$/],
  ['an unfinished state name', 'brevard, north car', /Brevard, NC$/],
  ['a province name alone', 'british columbia', /, BC$/],
  ['a name whose words are also in a town', 'terrace mountain bc', /^Terrace Mountain/],
  ['Rd for Road', '18 rd', /^18 Road/],
  ['Mt for Mount', 'mt fromme', /^Mount Fromme/],
  ['St. for Saint', 'st. george ut', /Saint George, UT$/],
  ['a missing space', 'bentcreek', /^Bent Creek/],
  ['an added "trails"', 'bent creek trails', /^Bent Creek/],
  ['an added space', 'slick rock', /^Slickrock/],
  ['an unfinished added "trails"', 'bent creek tra', /^Bent Creek/],
  ['an added "mountain bike park"', 'bent creek mountain bike park', /^Bent Creek/],
  ['a typo before a state name', 'bentonvile arkansas', /Bentonville, AR$/],
  ['a typo beside a word that is one letter from another', 'boler montain', /^Boler Mountain/],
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

test.each(['ﷺ', '㌖', '한'])(
  '100 times %s, which Unicode decomposes, finds nothing',
  async letter => {
    expect(await searchLabels(letter.repeat(100))).toEqual([]);
  },
);

test('a word of a province name does not match the whole province', async () => {
  const labels = await searchLabels('columbia');
  expect(labels.filter(label => !label.includes('Columbia'))).toEqual([]);
});
