import { buildWidgetSnapshot, networkIdSchema, watchUpdateSchema } from '@treadcast/common';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { loadInstallation } from '../db/installations.ts';
import { runInTransaction } from '../db/pool.ts';
import { deleteWatch, type WatchKey } from '../db/watches.ts';
import { saveWatch } from '../watches/saveWatch.ts';
import { loadWatchList } from '../watches/watchList.ts';
import { parseInput } from './requestInput.ts';

const paramsSchema = z.object({ networkId: networkIdSchema });

function parseWatchKey(request: Request, response: Response): WatchKey {
  const { networkId } = parseInput(paramsSchema, request.params);
  return { installationHash: response.locals.installationHash, networkId };
}

export function createWatchesRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();

  router.get('/watches', async (_request, response) => {
    const nowMs = clock.now();
    const installation = await loadInstallation(pool, response.locals.installationHash, nowMs);
    response.json(await loadWatchList(pool, installation, nowMs));
  });

  router.get('/watches/summary', async (_request, response) => {
    const nowMs = clock.now();
    const installation = await loadInstallation(pool, response.locals.installationHash, nowMs);
    const { watches } = await loadWatchList(pool, installation, nowMs);
    response.json(buildWidgetSnapshot(watches, nowMs, installation?.clock ?? '12h'));
  });

  router.put('/watches/:networkId', async (request, response) => {
    const key = parseWatchKey(request, response);
    const update = parseInput(watchUpdateSchema, request.body);
    response.json(
      await runInTransaction(pool, transaction => saveWatch(transaction, key, update, clock.now())),
    );
  });

  router.delete('/watches/:networkId', async (request, response) => {
    await deleteWatch(pool, parseWatchKey(request, response));
    response.status(204).end();
  });

  return router;
}
