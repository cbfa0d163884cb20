import {
  buildWidgetSnapshot,
  getWidgetEntryAt,
  WATCH_LIMITS,
  watchListSchema,
} from '@treadcast/common';
import { upsertNetworks } from '../src/db/networks.ts';
import { ALL_ALERTS, buildSettings } from './support/requestBodies.ts';
import {
  buildCatalogNetwork,
  purchasePro,
  startTestServer,
  watchNetworks,
} from './support/testServer.ts';

function buildNetworks(networkCount) {
  return Array.from({ length: networkCount }, (_, index) =>
    buildCatalogNetwork({ id: `network-${index}` }),
  );
}
const NETWORKS = buildNetworks(20);

let server;
let client;
beforeAll(async () => {
  server = await startTestServer({ networks: NETWORKS });
  await server.runJobs();
});
beforeEach(() => {
  client = server.createClient();
});
afterAll(() => server.stop());

async function getWatchList() {
  return watchListSchema.parse((await client.get('/watches').expect(200)).body);
}

async function getActiveNetworkIds() {
  const { watches } = await getWatchList();
  return watches.filter(watch => !watch.muted).map(watch => watch.networkId);
}

test('an unknown installation has no watches', async () => {
  expect(await getWatchList()).toEqual({ watches: [], selectedNetworkId: null });
});

test('a watch is listed with its network and conditions', async () => {
  const { body } = await client.put('/watches/network-0').send(ALL_ALERTS).expect(200);
  expect(body).toMatchObject({ network: { id: 'network-0' }, conditions: { verdict: 'PRIME' } });
  expect((await getWatchList()).watches).toEqual([body]);
});

test('a second PUT changes the flags and nothing else', async () => {
  const { body } = await client.put('/watches/network-0').send(ALL_ALERTS);
  await client.put('/watches/network-0').send({ ...ALL_ALERTS, readyAlert: false });
  expect((await getWatchList()).watches).toEqual([{ ...body, readyAlert: false }]);
});

test('an unknown network is a 404', async () => {
  const { body } = await client.put('/watches/unknown').send(ALL_ALERTS).expect(404);
  expect(body.error.code).toBe('NETWORK_NOT_FOUND');
});

test('a second watch on the free tier is refused and not added', async () => {
  await watchNetworks(client, ['network-0']);
  const { body } = await client.put('/watches/network-1').send(ALL_ALERTS).expect(403);
  expect(body.error.code).toBe('WATCH_LIMIT_REACHED');
  expect((await getWatchList()).watches).toMatchObject([{ networkId: 'network-0' }]);
});

test('twenty concurrent PUTs on the free tier leave one watch', async () => {
  const responses = await Promise.all(
    NETWORKS.map(({ id }) => client.put(`/watches/${id}`).send(ALL_ALERTS)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(403)]);
  expect((await getWatchList()).watches).toHaveLength(1);
});

test('deleting the free watch allows another', async () => {
  await watchNetworks(client, ['network-0']);
  await client.delete('/watches/network-0').expect(204);
  await watchNetworks(client, ['network-1']);
  expect(await getActiveNetworkIds()).toEqual(['network-1']);
});

test('another installation cannot read a watch', async () => {
  await watchNetworks(server.createClient(), ['network-0']);
  await watchNetworks(client, ['network-1']);
  expect((await getWatchList()).watches).toMatchObject([{ networkId: 'network-1' }]);
});

test('another installation cannot change or delete a watch', async () => {
  await watchNetworks(client, ['network-0']);
  const otherClient = server.createClient();
  await otherClient.put('/watches/network-0').send({ ...ALL_ALERTS, readyAlert: false });
  await otherClient.delete('/watches/network-0').expect(204);
  expect((await getWatchList()).watches).toMatchObject([ALL_ALERTS]);
});

test("the summary is the widget snapshot in the installation's clock format", async () => {
  await watchNetworks(client, ['network-0']);
  await client.put('/installation').send(buildSettings({ clock: '24h' }));
  const { watches } = await getWatchList();
  const { body } = await client.get('/watches/summary').expect(200);
  expect(getWidgetEntryAt(body, server.clock.now())).toMatchObject({
    rows: buildWidgetSnapshot(watches, server.clock.now(), '24h').entries[0].rows,
    summary: expect.stringContaining('12:00'),
  });
});

describe('after Pro lapses with three watches', () => {
  const networkIds = ['network-2', 'network-0', 'network-1'];

  beforeEach(async () => {
    await purchasePro(client);
    await watchNetworks(client, networkIds);
    await client.post('/dev/store/lapse').expect(204);
  });

  function unmuteWatch(networkId) {
    return client.put(`/watches/${networkId}`).send({ ...ALL_ALERTS, muted: false });
  }

  test('all are kept, the oldest is active and none is selected', async () => {
    expect(await getWatchList()).toMatchObject({
      watches: [{ networkId: 'network-2', muted: false }, { muted: true }, { muted: true }],
      selectedNetworkId: null,
    });
  });

  test('unmuting one selects it and mutes the others', async () => {
    await unmuteWatch('network-1');
    expect(await getActiveNetworkIds()).toEqual(['network-1']);
    expect((await getWatchList()).selectedNetworkId).toBe('network-1');
  });

  test('unmuting all concurrently leaves one active', async () => {
    await Promise.all(networkIds.map(unmuteWatch));
    expect(await getActiveNetworkIds()).toHaveLength(1);
  });

  test('changing the flags of a muted watch leaves it muted', async () => {
    await watchNetworks(client, ['network-1']);
    expect(await getActiveNetworkIds()).toEqual(['network-2']);
  });

  test('a new watch is refused', async () => {
    expect((await unmuteWatch('network-3')).status).toBe(403);
  });

  test('deleting the selected watch clears the selection', async () => {
    await unmuteWatch('network-1');
    await client.delete('/watches/network-1');
    expect((await getWatchList()).selectedNetworkId).toBeNull();
  });

  test('a renewal restores every watch with its flags', async () => {
    await unmuteWatch('network-1');
    await client.post('/dev/store/renew');
    expect(await getWatchList()).toMatchObject({
      watches: networkIds.map(networkId => ({ networkId, ...ALL_ALERTS, muted: false })),
      selectedNetworkId: null,
    });
  });

  test('a second lapse needs a new selection', async () => {
    await unmuteWatch('network-1');
    await client.post('/dev/store/renew');
    await client.post('/dev/store/lapse');
    expect((await getWatchList()).selectedNetworkId).toBeNull();
  });
});

test('a watch past the Pro limit is refused', async () => {
  await upsertNetworks(server.pool, buildNetworks(WATCH_LIMITS.pro + 1));
  client = await server.createProClient();
  await server.pool.query(
    `INSERT INTO watches
     SELECT id_hash, networks.id, now(), true, true, true FROM installations, networks
     WHERE pro_expires_at IS NOT NULL AND purchase_proof IS NULL AND networks.id <> 'network-0'`,
  );
  const { body } = await client.put('/watches/network-0').send(ALL_ALERTS).expect(403);
  expect(body.error.message).toBe('The watch limit of the pro tier is 500');
});
