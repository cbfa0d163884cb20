import type { BillingDependencies } from '@treadcast/server/src/billing/entitlement.ts';
import { HttpError } from '@treadcast/server/src/httpError.ts';
import { verifyPurchases } from '@treadcast/server/src/jobs/verifyPurchases.ts';
import { parseInput } from '@treadcast/server/src/routes/requestInput.ts';
import { Router } from 'express';
import { z } from 'zod';
import { PRODUCTS, type FakeStore } from '../billing/FakeStore.ts';
import { outcomeSchema } from '../billing/storeProtocol.ts';

const purchaseBodySchema = z.object({ productId: z.string() });
const outcomeBodySchema = z.object({ outcome: outcomeSchema });

/** Routes under /dev/store: the calls of the app's FakeBillingService, and the store's controls. */
export function createStoreRouter(store: FakeStore, dependencies: BillingDependencies): Router {
  const router = Router();

  /** Applies a change of the subscription at once, instead of at the next scheduled verification. */
  async function verifyAllPurchases() {
    if (!store.subscription) {
      throw new HttpError(409, 'NO_SUBSCRIPTION', 'The store account has no subscription');
    }
    await dependencies.pool.query(
      "UPDATE installations SET verification_due_at = '-infinity' WHERE purchase_proof IS NOT NULL",
    );
    await verifyPurchases(dependencies);
  }

  router.get('/dev/store/products', (_request, response) => {
    response.json({ products: PRODUCTS });
  });

  router.get('/dev/store/proof', (_request, response) => {
    response.json({ proof: store.getActiveProof() });
  });

  router.post('/dev/store/purchase', (request, response) => {
    const { productId } = parseInput(purchaseBodySchema, request.body);
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) {
      throw new HttpError(404, 'PRODUCT_NOT_FOUND', 'productId: no product has this id');
    }
    response.json(store.purchaseProduct(product));
  });

  router.post('/dev/store/restore', (_request, response) => {
    response.json(store.restorePurchase());
  });

  router.post('/dev/store/outcome', (request, response) => {
    store.nextOutcome = parseInput(outcomeBodySchema, request.body).outcome;
    response.status(204).end();
  });

  router.post('/dev/store/lapse', async (_request, response) => {
    store.lapseSubscription();
    await verifyAllPurchases();
    response.status(204).end();
  });

  router.post('/dev/store/renew', async (_request, response) => {
    store.renewSubscription();
    await verifyAllPurchases();
    response.status(204).end();
  });

  return router;
}
