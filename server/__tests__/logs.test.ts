import { randomUUID } from 'node:crypto';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import { createLogger } from '../src/logger.ts';
import { hashInstallId } from '../src/middleware/authenticate.ts';
import { startTestServer } from './support/testServer.ts';
import { sendRequest, VALID_REQUESTS } from './support/validRequests.ts';

const INSTALL_ID = randomUUID();
const PRIVATE_VALUES = [
  INSTALL_ID,
  hashInstallId(INSTALL_ID).toString('hex'),
  'bent-creek',
  '35.4321',
  '82.6789',
  'asheville',
  'push-token',
  'purchase-proof',
];
const READING_REQUEST = { route: 'GET /networks/bent-creek/reading' };
const REQUESTS = [
  ...VALID_REQUESTS,
  { route: 'GET /networks', query: { lat: 35.4321, lon: '-82.6789x' } },
  { route: 'GET /networks/bent-creek%zz/reading' },
  { route: 'GET /unknown/bent-creek', query: { q: 'asheville' } },
  { route: 'POST /entitlement', body: '{"proof": purchase-proof}' },
];

let server;
let logLines;
beforeEach(async () => {
  logLines = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  server = await startTestServer({ logger });
});
afterEach(() => server.stop());

async function sendRequests(requests) {
  const client = server.createClient(INSTALL_ID);
  const responses = await Promise.all(requests.map(request => sendRequest(client, request)));
  await waitUntil(() => listRequestRecords().length === requests.length);
  return responses;
}

function listRequestRecords() {
  return logLines.map(line => JSON.parse(line)).filter(({ msg }) => msg === 'Request completed');
}

function listLoggedPrivateValues() {
  return PRIVATE_VALUES.filter(value => logLines.some(line => line.includes(value)));
}

test('a request is logged with its route template and status', async () => {
  await sendRequests([READING_REQUEST]);
  expect(listRequestRecords()).toMatchObject([
    { method: 'GET', route: '/networks/:id/reading', status: 200 },
  ]);
});

test('the log holds no id, coordinates or search text', async () => {
  await sendRequests(REQUESTS);
  expect(listLoggedPrivateValues()).toEqual([]);
});

describe('when a query fails', () => {
  beforeEach(() => server.pool.query('ALTER TABLE networks RENAME TO renamed_networks'));

  test('the log holds the cause, and no id, coordinates or search text', async () => {
    await sendRequests(REQUESTS);
    expect(logLines.join()).toContain('42P01');
    expect(listLoggedPrivateValues()).toEqual([]);
  });

  test('the response omits the cause', async () => {
    const [response] = await sendRequests([READING_REQUEST]);
    expect(response.status).toBe(500);
    expect(response.text).not.toContain('networks');
  });
});
