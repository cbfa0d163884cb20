import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@treadcast/common';
import fc from 'fast-check';
import { createApp } from '../src/app.ts';
import { startConfiguredApi } from './support/configuredApi.ts';
import { createClient } from './support/deploymentClient.ts';
import { purchasePro, startTestServer } from './support/testServer.ts';
import { sendRequest, VALID_REQUESTS } from './support/validRequests.ts';

fc.configureGlobal({ seed: 2027, numRuns: 40 });

const OPTIONAL_FIELD_NAMES = ['from', 'to', 'after', 'muted'];
const HEADER_NAMES = [
  'Accept-Encoding',
  'Cache-Control',
  'Content-Encoding',
  'Content-Type',
  'If-Modified-Since',
  'If-None-Match',
  'X-Forwarded-For',
];

const isoTimeArbitrary = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map(date => date.toISOString());
const numberArbitrary = fc.oneof(
  fc.double(),
  fc.double({ min: -180, max: 180 }),
  fc.maxSafeInteger(),
);
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 3 }),
  fc.string({ unit: 'binary-ascii', minLength: 3, maxLength: 130, size: 'max' }),
  numberArbitrary.map(String),
  isoTimeArbitrary,
  isoTimeArbitrary.map(time => time.split('T')[0]),
);
const jsonArbitrary = fc.oneof(fc.jsonValue(), numberArbitrary, textArbitrary);

/** The path of every value in `object`, nested ones included. */
function listKeyPaths(object) {
  return Object.entries(object).flatMap(([key, value]) => [
    [key],
    ...(typeof value === 'object' ? listKeyPaths(value).map(path => [key, ...path]) : []),
  ]);
}

function replaceValue(object, [key, ...restKeys], value) {
  return key ? { ...object, [key]: replaceValue(object[key], restKeys, value) } : value;
}

function listFields(...parts) {
  return VALID_REQUESTS.flatMap(request =>
    parts.flatMap(part =>
      listKeyPaths(request[part] ?? {}).map(keys => ({
        route: request.route,
        name: keys.join('.'),
        validValue: keys.reduce((value, key) => value[key], request[part]),
        sendValue: value => sendRequest(client, replaceValue(request, [part, ...keys], value)),
      })),
    ),
  );
}

function expectRefusal({ status, body }, name) {
  expect(Math.floor(status / 100)).toBe(4);
  expect(errorResponseSchema.parse(body).error.message).toMatch(new RegExp(`\\b${name}\\b`));
}

function expectSuccessOrRefusal(response, name) {
  if (response.status >= 400) {
    expectRefusal(response, name);
  }
}

let server;
let api;
let client;
beforeAll(async () => {
  server = await startTestServer();
  await server.runJobs();
  api = await startConfiguredApi(server, {
    RATE_LIMIT_PER_MINUTE: 1_000_000,
    TRUSTED_PROXY_COUNT: 1,
  });
  const installId = randomUUID();
  await purchasePro(server.createClient(installId));
  client = createClient(api, installId);
});
afterAll(async () => {
  await api.stop();
  await server.stop();
});

test('every route has a request in VALID_REQUESTS', () => {
  const routes = createApp(server.dependencies)
    .router.stack.flatMap(layer => layer.handle.stack ?? [])
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
  expect(VALID_REQUESTS.map(request => request.route).sort()).toEqual(routes.sort());
});

// The store rejects the proof of POST /entitlement, which is well-formed but made up.
test.each(VALID_REQUESTS)('$route passes validation unchanged', async request => {
  expect([200, 204, 422]).toContain((await sendRequest(client, request)).status);
});

describe.each(listFields('params', 'query', 'body'))(
  '$route, $name',
  ({ name, validValue, sendValue }) => {
    test('with a NUL is refused', async () => {
      expectRefusal(await sendValue(`${validValue}\0`), name);
    });

    test('with 13,000 characters is refused', async () => {
      expectRefusal(await sendValue('9'.repeat(13_000)), name);
    });
  },
);

test.each(listFields('query', 'body').filter(({ name }) => !OPTIONAL_FIELD_NAMES.includes(name)))(
  '$route refuses a missing $name',
  async ({ name, sendValue }) => expectRefusal(await sendValue(undefined), name),
);

test.each(listFields('query', 'body'))(
  '$route refuses an empty $name',
  async ({ name, sendValue }) => expectRefusal(await sendValue(''), name),
);

test.each(listFields('query'))(
  '$route refuses a repeated $name',
  async ({ name, validValue, sendValue }) =>
    expectRefusal(await sendValue([validValue, validValue]), name),
);

test.each(listFields('query', 'body').filter(({ name }) => /(lat|lon|radius)$/.test(name)))(
  '$route refuses a $name out of range',
  ({ name, sendValue }) =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.integer({ max: -181 }), fc.integer({ min: 501 })), async value =>
        expectRefusal(await sendValue(value), name),
      ),
    ),
);

test.each([
  ...listFields('params', 'query').map(field => ({ ...field, arbitrary: textArbitrary })),
  ...listFields('body').map(field => ({ ...field, arbitrary: jsonArbitrary })),
])('$route accepts any $name or refuses it by name', ({ name, sendValue, arbitrary }) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async value =>
      expectSuccessOrRefusal(await sendValue(value), name),
    ),
  ),
);

test.each(VALID_REQUESTS)('$route gives no 5xx for any header value', request =>
  fc.assert(
    fc.asyncProperty(
      fc.dictionary(fc.constantFrom(...HEADER_NAMES), fc.string()),
      async headers => {
        expect((await sendRequest(client, { ...request, headers })).status).toBeLessThan(500);
      },
    ),
  ),
);

describe.each(VALID_REQUESTS.filter(request => request.body))('$route', request => {
  const json = JSON.stringify(request.body);

  test('refuses a body that is truncated or not a JSON object', () => {
    const truncatedArbitrary = fc
      .integer({ min: 1, max: json.length - 1 })
      .map(length => json.slice(0, length));
    const nonObjectArbitrary = fc.json().filter(text => !text.startsWith('{'));
    return fc.assert(
      fc.asyncProperty(
        fc.oneof(truncatedArbitrary, nonObjectArbitrary, textArbitrary),
        async body => expectRefusal(await sendRequest(client, { ...request, body }), 'body'),
      ),
    );
  });

  test('refuses an empty body by its missing fields', async () => {
    const [firstFieldName] = Object.keys(request.body);
    expectRefusal(await sendRequest(client, { ...request, body: '' }), firstFieldName);
  });

  test('refuses a body over 16 KB', async () => {
    const response = await sendRequest(client, { ...request, body: json.padEnd(16 * 1024 + 1) });
    expectRefusal(response, 'body');
  });

  test.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'zip'],
  ])('refuses %s: %s', async (name, value) => {
    expectRefusal(await sendRequest(client, { ...request, headers: { [name]: value } }), name);
  });

  test.each(['gzip', 'deflate', 'br'])('refuses a body that is not valid %s', async encoding => {
    const headers = { 'Content-Encoding': encoding };
    expectRefusal(await sendRequest(client, { ...request, headers }), 'body');
  });
});

test('malformed percent-encoding in a path is refused', async () => {
  expectRefusal(await client.get('/networks/%E0%A4/reading'), 'path');
});
