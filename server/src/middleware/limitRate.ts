import { MINUTE_MS } from '@treadcast/common';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../httpError.ts';

/** Counts by client address, because a client can make up any number of bearer ids. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  const message = `More than ${requestsPerMinute} requests in a minute from this address`;
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new HttpError(429, 'RATE_LIMITED', message)),
  });
}
