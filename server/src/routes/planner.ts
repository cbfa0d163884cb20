import { clampPlannerDate, getLocalDate } from '@treadcast/common';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { loadInstallation, type Installation } from '../db/installations.ts';
import { findNetworksInArea } from '../db/networkLists.ts';
import { HttpError } from '../httpError.ts';
import { DayPlanner } from '../planner/DayPlanner.ts';
import { getRoundupDate } from '../planner/roundupDates.ts';
import { loadRoundupRows } from '../planner/roundupRows.ts';
import { formatZonedTime } from '../time/zonedTime.ts';
import { areaQuerySchema, parseInput, queryStringSchema } from './requestInput.ts';

const plannerQuerySchema = areaQuerySchema.extend({
  date: queryStringSchema.pipe(z.iso.date('must be a date in the form YYYY-MM-DD')),
});

export function createPlannerRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();
  const planner = new DayPlanner();

  async function requirePro(installationHash: Buffer, nowMs: number): Promise<Installation> {
    const installation = await loadInstallation(pool, installationHash, nowMs);
    if (installation?.tier !== 'pro') {
      throw new HttpError(403, 'PRO_REQUIRED', 'This call requires the pro tier');
    }
    return installation;
  }

  router.get('/planner', async (request, response) => {
    const { date, ...area } = parseInput(plannerQuerySchema, request.query);
    const nowMs = clock.now();
    await requirePro(response.locals.installationHash, nowMs);
    const rows = await findNetworksInArea(pool, area, nowMs);
    const today = rows[0] && getLocalDate(formatZonedTime(nowMs, rows[0].network.timeZone));
    const clampedDate = today ? clampPlannerDate(date, today) : date;
    response.json(await planner.rankNetworks(pool, rows, clampedDate, nowMs));
  });

  router.get('/roundup', async (_request, response) => {
    const nowMs = clock.now();
    const installation = await requirePro(response.locals.installationHash, nowMs);
    const date = getRoundupDate(formatZonedTime(nowMs, installation.timeZone));
    const rows = await loadRoundupRows(pool, installation, nowMs);
    response.json(await planner.rankNetworks(pool, rows, date, nowMs));
  });

  return router;
}
