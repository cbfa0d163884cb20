import type { NotificationList } from '@treadcast/common';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../app.ts';
import { loadInstallation } from '../db/installations.ts';
import { markMessagesDelivered } from '../db/outbox.ts';
import { loadPendingMessages } from '../push/pendingMessages.ts';
import { parseInput, queryStringSchema } from './requestInput.ts';

const querySchema = z.object({
  after: queryStringSchema
    .regex(/^\d+$/, 'must be a non-negative integer')
    .transform(Number)
    .pipe(z.int())
    .default(0),
});

export function createNotificationsRouter({ pool, clock }: AppDependencies): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const { after } = parseInput(querySchema, request.query);
    const nowMs = clock.now();
    const installation = await loadInstallation(pool, response.locals.installationHash, nowMs);
    if (!installation) {
      response.json({ notifications: [] } satisfies NotificationList);
      return;
    }
    await markMessagesDelivered(pool, installation.hash, after);
    const notifications = await loadPendingMessages(pool, installation, after, nowMs);
    response.json({ notifications } satisfies NotificationList);
  });

  return router;
}
