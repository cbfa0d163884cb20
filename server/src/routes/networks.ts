import { MAX_SEARCH_LENGTH, type NetworkList } from '@treadcast/common';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { findNearestNetworks, findNetworksInArea } from '../db/networkLists.ts';
import { searchNetworks } from '../db/networkSearch.ts';
import { buildNetworkSummary } from '../readings/networkSummary.ts';
import { areaQuerySchema, parseInput, queryStringSchema } from './requestInput.ts';

const searchQuerySchema = z.object({
  q: queryStringSchema
    .trim()
    .min(1, 'must not be empty')
    .max(MAX_SEARCH_LENGTH)
    .refine(text => !text.includes('\0'), 'must not contain NUL'),
});

export function createNetworksRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();

  router.get('/networks', async (request, response) => {
    const area = parseInput(areaQuerySchema, request.query);
    const nowMs = clock.now();
    const rowsInArea = await findNetworksInArea(pool, area, nowMs);
    const isOutsideRadius = rowsInArea.length === 0;
    const rows = isOutsideRadius ? await findNearestNetworks(pool, area, nowMs) : rowsInArea;
    const networks = rows.map(row => buildNetworkSummary(row, nowMs));
    response.json({ networks, isOutsideRadius } satisfies NetworkList);
  });

  router.get('/networks/search', async (request, response) => {
    const { q } = parseInput(searchQuerySchema, request.query);
    const nowMs = clock.now();
    const rows = await searchNetworks(pool, q, nowMs);
    const networks = rows.map(row => buildNetworkSummary(row, nowMs));
    response.json({ networks, isOutsideRadius: false } satisfies NetworkList);
  });

  return router;
}
