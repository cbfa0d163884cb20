import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route template and not the URL, which holds ids, coordinates and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path ?? null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
