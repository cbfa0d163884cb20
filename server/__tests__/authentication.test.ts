import { randomUUID } from 'node:crypto';
import { hashInstallId } from '../src/middleware/authenticate.ts';
import { sendRawRequest } from './support/rawRequest.ts';
import { startTestServer } from './support/testServer.ts';

const INSTALL_ID = randomUUID();
const HEADER_LINE = `Authorization: Bearer ${INSTALL_ID}`;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function sendHeaders(headerLines) {
  return sendRawRequest(server, 'GET /networks/bent-creek/reading', headerLines);
}

test.each([
  ['lower', HEADER_LINE.toLowerCase()],
  ['upper', HEADER_LINE.toUpperCase()],
])('an unknown bearer id in %s case is accepted', async (_case, headerLine) => {
  expect((await sendHeaders([headerLine])).status).toBe(200);
});

test('both cases of a bearer id name the same installation', () => {
  expect(hashInstallId(INSTALL_ID.toUpperCase())).toEqual(hashInstallId(INSTALL_ID));
});

test.each([
  ['is missing', []],
  ['is empty', ['Authorization:']],
  ['has no id', ['Authorization: Bearer']],
  ['has another scheme', [`Authorization: Basic ${INSTALL_ID}`]],
  ['has an id that is not a UUID', ['Authorization: Bearer 1234']],
  ['has text after the id', [`${HEADER_LINE} 1`]],
  ['is repeated', [HEADER_LINE, `Authorization: Bearer ${randomUUID()}`]],
])('an Authorization header that %s is a 401 that names it', async (_fault, headerLines) => {
  expect(await sendHeaders(headerLines)).toEqual({
    status: 401,
    body: { error: { code: 'UNAUTHORIZED', message: expect.stringMatching(/^Authorization: /) } },
  });
});

test.each([
  ['holds a NUL', `${HEADER_LINE}\0`],
  ['exceeds 16 KB', HEADER_LINE.padEnd(17_000, '0')],
])('a header that %s is a 400 that names the cause', async (_fault, headerLine) => {
  expect(await sendHeaders([headerLine])).toEqual({
    status: 400,
    body: { error: { code: 'INVALID_REQUEST', message: expect.stringMatching(/header/i) } },
  });
});
