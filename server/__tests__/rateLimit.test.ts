import { startConfiguredApi } from './support/configuredApi.ts';
import { createClient } from './support/deploymentClient.ts';
import { startTestServer } from './support/testServer.ts';

// Documentation addresses, which appear only as header values.
const FIRST_CLIENT = '192.0.2.1';
const SECOND_CLIENT = '192.0.2.2';
const PROXY = '198.51.100.1';

let server;
let api;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => api.stop());
afterAll(() => server.stop());

/** Sends one request for each X-Forwarded-For value to an API that allows one a minute. */
async function sendRequests(trustedProxyCount, forwardedForValues) {
  api = await startConfiguredApi(server, {
    RATE_LIMIT_PER_MINUTE: 1,
    TRUSTED_PROXY_COUNT: trustedProxyCount,
  });
  const responses = [];
  for (const value of forwardedForValues) {
    responses.push(await createClient(api).get('/watches').set('X-Forwarded-For', value));
  }
  return responses;
}

test('a request past the limit is told when to retry', async () => {
  const [, { body, headers }] = await sendRequests(1, [FIRST_CLIENT, FIRST_CLIENT]);
  expect(body.error.code).toBe('RATE_LIMITED');
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test.each([
  ['behind one proxy', 1, [FIRST_CLIENT, SECOND_CLIENT]],
  ['behind two proxies', 2, [`${FIRST_CLIENT}, ${PROXY}`, `${SECOND_CLIENT}, ${PROXY}`]],
])('clients %s are counted separately', async (_setup, proxyCount, values) => {
  expect(await sendRequests(proxyCount, values)).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test.each([
  ['X-Forwarded-For when no proxy is trusted', 0, [FIRST_CLIENT, SECOND_CLIENT]],
  ['an address that the client prepends', 1, [FIRST_CLIENT, `${SECOND_CLIENT}, ${FIRST_CLIENT}`]],
  ['another address of one IPv6 subnet', 1, ['2001:db8::1', '2001:db8::2']],
])('the limit is not reset by %s', async (_change, proxyCount, values) => {
  expect(await sendRequests(proxyCount, values)).toMatchObject([{ status: 200 }, { status: 429 }]);
});
