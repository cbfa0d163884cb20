import { hash } from 'node:crypto';
import { floorToHour, networkIdSchema } from '@treadcast/common';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { findReadingRow } from '../db/readings.ts';
import { HttpError } from '../httpError.ts';
import { buildReading } from '../readings/reading.ts';
import { parseInput, queryStringSchema } from './requestInput.ts';

const paramsSchema = z.object({ id: networkIdSchema });

const queryTimeSchema = queryStringSchema
  .pipe(z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time with a UTC offset' }))
  .transform(Date.parse);

const rangeQuerySchema = z
  .object({ from: queryTimeSchema.default(-Infinity), to: queryTimeSchema.default(Infinity) })
  .refine(({ from, to }) => from <= to, { path: ['from'], error: 'must not be after to' });

export function createReadingsRouter({ pool, clock, weatherSourceName }: AppDependencies): Router {
  const router = Router();

  router.get('/networks/:id/reading', async (request, response) => {
    const { id } = parseInput(paramsSchema, request.params);
    const { from, to } = parseInput(rangeQuerySchema, request.query);
    const nowMs = clock.now();
    const row = await findReadingRow(pool, response.locals.installationHash, id, nowMs);
    if (!row) {
      throw new HttpError(404, 'NETWORK_NOT_FOUND', 'id: no network has this id');
    }

    // Express's own ETag hashes the body, which differs on every request by `fetchedAt`.
    const version = [row.network, row.hours?.revision, row.tier, floorToHour(nowMs)];
    response.set('ETag', `W/"${hash('sha1', JSON.stringify(version), 'base64url')}"`);
    if (request.fresh) {
      response.status(304).end();
      return;
    }
    const requestedRange = { startMs: from, endMs: to };
    response.json(buildReading(row, { nowMs, requestedRange, weatherSourceName }));
  });

  return router;
}
