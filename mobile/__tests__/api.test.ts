import { z } from 'zod';
import { callApi } from '../src/lib/api';
import { createTestContext } from './support/renderApp';

const REQUEST = {
  method: 'GET',
  route: '/items/:id',
  id: 'first',
  query: { lat: 35.6 },
  responseSchema: z.object({ count: z.number() }),
};

let services;
let api;

beforeEach(() => {
  ({ services, api } = createTestContext());
  api.reset();
});

test('concurrent first requests send the same random bearer id', async () => {
  api.onGet().reply(200, { count: 1 });
  await Promise.all([callApi(services, REQUEST), callApi(services, REQUEST)]);
  const [firstHeader, secondHeader] = api.history.get.map(({ headers }) => headers.Authorization);
  expect(firstHeader).toMatch(/^Bearer [0-9a-f-]{36}$/);
  expect(secondHeader).toBe(firstHeader);
});

test('sets a timeout of 10 seconds', async () => {
  api.onGet().reply(200, { count: 1 });
  await callApi(services, REQUEST);
  expect(api.history.get[0].timeout).toBe(10_000);
});

test('encodes id as one path segment', async () => {
  api.onGet().reply(200, { count: 1 });
  await callApi(services, { ...REQUEST, id: 'a/b?c=$&' });
  expect(api.history.get[0].url).toBe('/items/a%2Fb%3Fc%3D%24%26');
});

test.each([
  [403, { error: { code: 'PRO_REQUIRED', message: '' } }, 'PRO_REQUIRED'],
  [403, '<html>Blocked by this Wi-Fi</html>', null],
  [500, { error: { code: 'INTERNAL_ERROR', message: '' } }, null],
])('status %i with body %j has rejectionCode %s', async (status, body, rejectionCode) => {
  api.onGet().reply(status, body);
  await expect(callApi(services, REQUEST)).rejects.toMatchObject({ rejectionCode });
});

test.each([
  ['status 503', route => route.reply(503)],
  ['no response', route => route.networkError()],
  ['invalid body with status 200', route => route.reply(200, '<html>')],
])(
  'the crash report for "%s" holds only the route template and the cause',
  async (cause, setReply) => {
    setReply(api.onGet());
    await expect(callApi(services, REQUEST)).rejects.toThrow();
    const [error] = services.crashReporter.errors;
    expect({ ...error, message: error.message, cause: error.cause }).toEqual({
      name: 'ApiError',
      message: `GET /items/:id failed: ${cause}`,
      rejectionCode: null,
    });
  },
);
