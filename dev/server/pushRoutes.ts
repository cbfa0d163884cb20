import { ALERT_TYPES, floorToHour, HOUR_MS, networkIdSchema } from '@treadcast/common';
import { buildAlertMessage } from '@treadcast/server/src/alerts/alertMessage.ts';
import { ALERT_RULES } from '@treadcast/server/src/alerts/alertRules.ts';
import { loadOutlooks, type RainForecast } from '@treadcast/server/src/alerts/outlook.ts';
import { buildRoundupMessage } from '@treadcast/server/src/alerts/roundupMessage.ts';
import { INSTALLATION_SQL, type Installation } from '@treadcast/server/src/db/installations.ts';
import { runInTransaction, type Queryable } from '@treadcast/server/src/db/pool.ts';
import { HttpError } from '@treadcast/server/src/httpError.ts';
import type { SenderDependencies } from '@treadcast/server/src/jobs/sendInBatches.ts';
import { DayPlanner } from '@treadcast/server/src/planner/DayPlanner.ts';
import { getRoundupDate } from '@treadcast/server/src/planner/roundupDates.ts';
import { loadRoundupRows } from '@treadcast/server/src/planner/roundupRows.ts';
import type { MessageContent } from '@treadcast/server/src/push/pushSender.ts';
import { parseInput } from '@treadcast/server/src/routes/requestInput.ts';
import { formatZonedTime } from '@treadcast/server/src/time/zonedTime.ts';
import { Router } from 'express';
import { z } from 'zod';

const pushBodySchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(ALERT_TYPES), networkId: networkIdSchema }),
  z.object({ type: z.literal('roundup') }),
]);

function buildFakeRain(nowMs: number): RainForecast {
  const startMs = floorToHour(nowMs) + 6 * HOUR_MS;
  const endMs = startMs + 4 * HOUR_MS;
  return { totalMm: 12, startMs, endMs, thresholdTimeMs: endMs, isSnow: false, hasStarted: false };
}

async function buildFakeMessage(
  database: Queryable,
  body: z.infer<typeof pushBodySchema>,
  installation: Installation,
  nowMs: number,
): Promise<MessageContent> {
  if (body.type === 'roundup') {
    const localNow = formatZonedTime(nowMs, installation.timeZone);
    const date = getRoundupDate(localNow);
    const rows = await loadRoundupRows(database, installation, nowMs);
    const { networks } = await new DayPlanner().rankNetworks(database, rows, date, nowMs);
    return buildRoundupMessage(networks, localNow, installation.clock);
  }
  const outlook = (await loadOutlooks(database, [body.networkId], nowMs)).get(body.networkId);
  if (!outlook) {
    throw new HttpError(404, 'NETWORK_NOT_FOUND', 'networkId: no network with weather has this id');
  }
  const fakeOutlook = {
    ...outlook,
    verdict: ALERT_RULES[body.type].minVerdict,
    verdictEndsMs: { RIDEABLE: null, PRIME: null },
    rain: buildFakeRain(nowMs),
  };
  // Without `networkId`, delivery does not check the alert against the real conditions.
  return { ...buildAlertMessage(body.type, fakeOutlook, installation), networkId: null };
}

/** `POST /dev/push` sends one message to every installation, whatever its tier and watches. */
export function createPushRouter({ pool, clock, pushSender }: SenderDependencies): Router {
  const router = Router();

  router.post('/dev/push', async (request, response) => {
    const body = parseInput(pushBodySchema, request.body);
    const nowMs = clock.now();
    await runInTransaction(pool, async transaction => {
      const { rows } = await transaction.query<Installation>(
        `SELECT ${INSTALLATION_SQL} FROM installations ORDER BY id_hash FOR NO KEY UPDATE`,
        [new Date(nowMs)],
      );
      for (const installation of rows) {
        const content = await buildFakeMessage(transaction, body, installation, nowMs);
        const message = { installationHash: installation.hash, ...content };
        await pushSender.sendMessages(transaction, [message]);
      }
    });
    response.status(204).end();
  });

  return router;
}
