import { installationSettingsSchema, type InstallationSettings } from '@treadcast/common';
import { Router } from 'express';
import moment from 'moment-timezone';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import type { Area } from '../db/area.ts';
import { lockInstallation, saveInstallationSettings } from '../db/installations.ts';
import { runInTransaction } from '../db/pool.ts';
import { parseInput } from './requestInput.ts';

const bodySchema = installationSettingsSchema.extend({
  timeZone: z.enum(moment.tz.names(), 'must be an IANA time zone name, such as America/Denver'),
});

/** The area is the only location that is stored: to 0.1°, and only while the roundup is on. */
function getStoredArea({ roundupEnabled, roundupArea }: InstallationSettings): Area | null {
  if (!roundupEnabled || !roundupArea) {
    return null;
  }
  const { lat, lon, radius } = roundupArea;
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10, radius };
}

export function createInstallationRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();

  router.put('/installation', async (request, response) => {
    const { installationHash } = response.locals;
    const body = parseInput(bodySchema, request.body);
    const settings = { ...body, roundupArea: getStoredArea(body) };
    await runInTransaction(pool, async transaction => {
      await lockInstallation(transaction, installationHash, clock.now());
      await saveInstallationSettings(transaction, installationHash, settings);
    });
    response.status(204).end();
  });

  return router;
}
