import { randomUUID } from 'node:crypto';
import { waitUntil } from '@treadcast/dev/waitUntil.ts';
import { createLogger } from '../src/logger.ts';
import { hashInstallId } from '../src/middleware/authenticate.ts';
import { startTestServer } from './support/testServer.ts';

const INSTALL_ID = randomUUID();
const PRIVATE_VALUES = [
  INSTALL_ID,
  hashInstallId(INSTALL_ID).toString('hex'),
  'bent-creek',
  '35.4321',
  '82.6789',
  'asheville',
];
const PATHS = [
  '/networks?lat=35.4321&lon=-82.6789&radius=25',
  '/networks?lat=35.4321&lon=-82.6789x',
  '/networks/search?q=asheville',
  '/networks/bent-creek/reading',
  '/networks/bent-creek%zz/reading',
  '/unknown/bent-creek?q=asheville',
];

let server;
let logLines;
beforeEach(async () => {
  logLines = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  server = await startTestServer({ logger });
});
afterEach(() => server.stop());

async function sendRequests(paths) {
  const client = server.createClient(INSTALL_ID);
  const responses = await Promise.all(paths.map(path => client.get(path)));
  await waitUntil(() => listRequestRecords().length === paths.length);
  return responses;
}

function listRequestRecords() {
  return logLines.map(line => JSON.parse(line)).filter(({ msg }) => msg === 'Request completed');
}

function listLoggedPrivateValues() {
  return PRIVATE_VALUES.filter(value => logLines.some(line => line.includes(value)));
}

test('a request is logged with its route template and status', async () => {
  await sendRequests(['/networks/bent-creek/reading']);
  expect(listRequestRecords()).toMatchObject([
    { method: 'GET', route: '/networks/:id/reading', status: 200 },
  ]);
});

test('the log holds no id, coordinates or search text', async () => {
  await sendRequests(PATHS);
  expect(listLoggedPrivateValues()).toEqual([]);
});

describe('when a query fails', () => {
  beforeEach(() => server.pool.query('ALTER TABLE networks RENAME TO renamed_networks'));

  test('the log holds the cause, and no id, coordinates or search text', async () => {
    await sendRequests(PATHS);
    expect(logLines.join()).toContain('42P01');
    expect(listLoggedPrivateValues()).toEqual([]);
  });

  test('the response omits the cause', async () => {
    const [response] = await sendRequests(['/networks/bent-creek/reading']);
    expect(response.status).toBe(500);
    expect(response.text).not.toContain('networks');
  });
});
