import { pino, type DestinationStream, type Logger } from 'pino';
import type { ServerConfig } from './config.ts';

/** Omits the error's other properties, where pg and body-parser put row values and request bodies. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException) {
  return { name, message, code, stack };
}

export function createLogger(level: ServerConfig['LOG_LEVEL'], stream?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
