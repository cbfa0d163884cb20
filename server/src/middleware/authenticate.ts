import { hash } from 'node:crypto';
import type { RequestHandler } from 'express';
import { HttpError } from '../httpError.ts';

declare module 'express-serve-static-core' {
  interface Locals {
    installationHash: Buffer;
  }
}

const BEARER_PATTERN = /^Bearer ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

export function hashInstallId(installId: string): Buffer {
  return hash('sha256', installId.toLowerCase(), 'buffer');
}

/** Requires a bearer UUID, and puts its hash in `response.locals.installationHash`. */
export const authenticateInstallation: RequestHandler = (request, response, next) => {
  // Joining makes a repeated header fail the pattern; `headers` would silently keep the first.
  const installId = request.headersDistinct.authorization?.join().match(BEARER_PATTERN)?.[1];
  if (!installId) {
    response.set('WWW-Authenticate', 'Bearer');
    throw new HttpError(401, 'UNAUTHORIZED', 'Authorization: must be one "Bearer <UUID>" header');
  }
  response.locals.installationHash = hashInstallId(installId);
  next();
};
