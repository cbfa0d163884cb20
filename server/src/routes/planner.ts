import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { loadInstallation, type Installation } from '../db/installations.ts';
import { HttpError } from '../httpError.ts';
import { loadAreaPlan } from '../planner/areaPlan.ts';
import { getRoundupDate } from '../planner/roundupDates.ts';
import { createRoundupLoader } from '../planner/roundupPlan.ts';
import { formatZonedTime } from '../time/zonedTime.ts';
import { areaQuerySchema, parseInput, queryStringSchema } from './requestInput.ts';

const plannerQuerySchema = areaQuerySchema.extend({
  date: queryStringSchema.pipe(z.iso.date('must be a date in the form YYYY-MM-DD')),
});

export function createPlannerRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();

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
    response.json(await loadAreaPlan(pool, area, date, nowMs));
  });

  router.get('/roundup', async (_request, response) => {
    const nowMs = clock.now();
    const installation = await requirePro(response.locals.installationHash, nowMs);
    const date = getRoundupDate(formatZonedTime(nowMs, installation.timeZone));
    const loadRoundup = createRoundupLoader(date, nowMs);
    response.json(await loadRoundup(pool, installation));
  });

  return router;
}
