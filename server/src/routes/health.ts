import { MINUTE_MS } from '@treadcast/common';
import { Router } from 'express';
import type { AppDependencies } from '../app.ts';
import { getWeatherCoverage } from '../db/weatherHistory.ts';
import { HttpError } from '../httpError.ts';

export function createHealthRouter({ pool, clock, logger }: AppDependencies): Router {
  const router = Router();

  function getAgeMinutes(time: Date | null): number | null {
    return time && Math.round((clock.now() - time.getTime()) / MINUTE_MS);
  }

  router.get('/health', async (_request, response) => {
    const coverage = await getWeatherCoverage(pool).catch((error: unknown) => {
      logger.error({ err: error }, 'Health query failed');
      throw new HttpError(503, 'DATABASE_UNAVAILABLE', 'The database did not answer');
    });
    response.json({
      database: 'ok',
      weather: {
        networkCount: coverage.networkCount,
        loadedCount: coverage.loadedCount,
        oldestAgeMinutes: getAgeMinutes(coverage.oldestModelTime),
        newestAgeMinutes: getAgeMinutes(coverage.newestModelTime),
      },
    });
  });

  return router;
}
