import type { ErrorResponse } from '@treadcast/common';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from '../httpError.ts';

/** The header at fault, by the `type` of the body parser's error. */
const HEADERS_BY_ERROR_TYPE: Record<string, string> = {
  'charset.unsupported': 'Content-Type',
  'encoding.unsupported': 'Content-Encoding',
};

/** Express and its body parser mark a request that they reject with a 4xx `status`. */
function hasClientErrorStatus(error: unknown): error is Error & { status: number; type?: string } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof URIError) {
    return new HttpError(400, 'INVALID_REQUEST', 'path: has malformed percent-encoding');
  }
  if (hasClientErrorStatus(error)) {
    const inputName = HEADERS_BY_ERROR_TYPE[error.type ?? ''] ?? 'body';
    return new HttpError(error.status, 'INVALID_REQUEST', `${inputName}: ${error.message}`);
  }
  return new HttpError(500, 'INTERNAL_ERROR', 'The server could not complete the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const { status, code, message } = toHttpError(error);
    if (status === 500) {
      logger.error({ err: error }, 'Request failed');
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
