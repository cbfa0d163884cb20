import { randomUUID } from 'node:crypto';
import { entitlementSchema } from '@treadcast/common';
import supertest from 'supertest';
import { createApp } from '../src/app.ts';
import { unavailablePurchaseVerifier } from '../src/billing/purchaseVerifier.ts';
import { verifyPurchases } from '../src/jobs/verifyPurchases.ts';
import { buildSettings } from './support/requestBodies.ts';
import { purchasePro, startTestServer } from './support/testServer.ts';

const SUBSCRIPTION_HOURS = 30 * 24;

let server;
let client;
beforeEach(async () => {
  server = await startTestServer();
  client = server.createClient();
});
afterEach(() => server.stop());

async function getEntitlement() {
  return entitlementSchema.parse((await client.get('/entitlement').expect(200)).body);
}

test('an unknown installation never had Pro', async () => {
  expect(await getEntitlement()).toMatchObject({ pro: false, expiresAt: null });
});

test('a purchase grants Pro until the expiry that the store reports', async () => {
  const { body } = await purchasePro(client);
  const expiresAt = new Date(server.store.subscription.expiresAtMs).toISOString();
  expect(body).toMatchObject({ pro: true, expiresAt });
});

test.each(['cancel', 'failure'])('the store outcome %s issues no proof', async outcome => {
  await client.post('/dev/store/outcome').send({ outcome }).expect(204);
  const { body } = await client.post('/dev/store/purchase').send({ productId: 'pro-monthly' });
  expect(body).toEqual({ outcome, proof: null });
});

test('a proof that the store did not issue is refused', async () => {
  const { body } = await client.post('/entitlement').send({ proof: 'unknown' }).expect(422);
  expect(body.error.code).toBe('PURCHASE_INVALID');
});

test('a flag in a request body does not grant Pro', async () => {
  const flags = { pro: true, tier: 'pro', expiresAt: '2099-01-01T00:00:00Z' };
  await client.put('/installation').send(buildSettings(flags)).expect(204);
  await client.post('/entitlement').send({ proof: 'unknown', ...flags });
  expect((await getEntitlement()).pro).toBe(false);
});

test('the production verifier refuses even a proof of the fake store', async () => {
  await purchasePro(client);
  const app = createApp({ ...server.dependencies, purchaseVerifier: unavailablePurchaseVerifier });
  client = supertest.agent(app).auth(randomUUID(), { type: 'bearer' });
  const { body } = await client.post('/entitlement').send({ proof: server.store.getActiveProof() });
  expect(body.error.code).toBe('PURCHASES_UNAVAILABLE');
  expect((await getEntitlement()).pro).toBe(false);
});

test('a restore grants Pro to a new installation', async () => {
  await purchasePro(server.createClient());
  const { body } = await client.post('/dev/store/restore');
  await client.post('/entitlement').send({ proof: body.proof });
  expect((await getEntitlement()).pro).toBe(true);
});

test('Pro lapses at the expiry', async () => {
  const { body } = await purchasePro(client);
  server.advanceHours(SUBSCRIPTION_HOURS);
  expect(await getEntitlement()).toMatchObject({ pro: false, expiresAt: body.expiresAt });
});

test('the job applies a renewal without a request from the app', async () => {
  await purchasePro(client);
  server.store.renewSubscription();
  server.advanceHours(SUBSCRIPTION_HOURS);
  await verifyPurchases(server.dependencies);
  expect((await client.get('/roundup')).status).toBe(200);
});

test('GET /entitlement applies a renewal before the job does', async () => {
  await purchasePro(client);
  server.store.renewSubscription();
  server.advanceHours(SUBSCRIPTION_HOURS);
  expect((await getEntitlement()).pro).toBe(true);
});

test('a revoked proof ends Pro', async () => {
  await purchasePro(client);
  server.store.subscription = null;
  expect((await getEntitlement()).pro).toBe(false);
});

test('Pro is kept while the store is unreachable', async () => {
  await purchasePro(client);
  server.dependencies.purchaseVerifier.isStoreReachable = false;
  expect((await getEntitlement()).pro).toBe(true);
});

test('a new proof is a 503 while the store is unreachable', async () => {
  server.dependencies.purchaseVerifier.isStoreReachable = false;
  const { body } = await client.post('/entitlement').send({ proof: 'proof' }).expect(503);
  expect(body.error.code).toBe('STORE_UNREACHABLE');
});

test('Pro that was granted in SQL needs no proof', async () => {
  client = await server.createProClient();
  await verifyPurchases(server.dependencies);
  expect((await getEntitlement()).pro).toBe(true);
});

test('a proof with an earlier expiry does not shorten Pro', async () => {
  client = await server.createProClient();
  const { expiresAt } = await getEntitlement();
  expect((await purchasePro(client)).body.expiresAt).toBe(expiresAt);
});
