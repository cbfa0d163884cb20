import type { Clock } from '@treadcast/common';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { PurchaseVerifier } from './billing/purchaseVerifier.ts';
import type { ServerConfig } from './config.ts';
import { HttpError } from './httpError.ts';
import { authenticateInstallation } from './middleware/authenticate.ts';
import { createErrorHandler } from './middleware/handleError.ts';
import { createRateLimiter } from './middleware/limitRate.ts';
import { createRequestLogger } from './middleware/logRequest.ts';
import { createEntitlementRouter } from './routes/entitlement.ts';
import { createHealthRouter } from './routes/health.ts';
import { createInstallationRouter } from './routes/installation.ts';
import { createNetworksRouter } from './routes/networks.ts';
import { createNotificationsRouter } from './routes/notifications.ts';
import { createPlannerRouter } from './routes/planner.ts';
import { createReadingsRouter } from './routes/readings.ts';
import { createWatchesRouter } from './routes/watches.ts';

const MAX_BODY_SIZE = '16kb';

export interface AppDependencies {
  config: ServerConfig;
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  purchaseVerifier: PurchaseVerifier;
  /** Listed in each reading's `inputs.sources`. */
  weatherSourceName: string;
}

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(createRateLimiter(config.RATE_LIMIT_PER_MINUTE));
  app.use(compression());
  app.use((_request, response, next) => {
    // A response depends on the installation and the hour, so a cache must revalidate it.
    response.set('Cache-Control', 'private, no-cache');
    next();
  });

  app.use(createHealthRouter(dependencies));
  app.use(authenticateInstallation);
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createNetworksRouter(dependencies));
  app.use(createReadingsRouter(dependencies));
  app.use(createWatchesRouter(dependencies));
  app.use(createInstallationRouter(dependencies));
  app.use(createEntitlementRouter(dependencies));
  app.use(createPlannerRouter(dependencies));
  app.use(createNotificationsRouter(dependencies));

  app.use(() => {
    throw new HttpError(404, 'NOT_FOUND', 'No route has this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
