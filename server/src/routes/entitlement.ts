import { purchaseProofSchema } from '@treadcast/common';
import { Router } from 'express';
import type { AppDependencies } from '../app.ts';
import { getEntitlement, redeemProof, verifyStoredProof } from '../billing/entitlement.ts';
import { parseInput } from './requestInput.ts';

export function createEntitlementRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.get('/entitlement', async (_request, response) => {
    const { installationHash } = response.locals;
    await verifyStoredProof(dependencies, installationHash);
    response.json(await getEntitlement(dependencies, installationHash));
  });

  router.post('/entitlement', async (request, response) => {
    const { installationHash } = response.locals;
    const { proof } = parseInput(purchaseProofSchema, request.body);
    await redeemProof(dependencies, { installationHash, proof });
    response.json(await getEntitlement(dependencies, installationHash));
  });

  return router;
}
