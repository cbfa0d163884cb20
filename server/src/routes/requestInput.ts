import { latitudeSchema, longitudeSchema, radiusKmSchema } from '@treadcast/common';
import { z } from 'zod';
import { HttpError } from '../httpError.ts';

export const queryStringSchema = z.string({
  error: issue => (issue.input === undefined ? 'is required' : 'must be given once'),
});

/** Unlike `z.coerce.number()`, rejects the empty string and hexadecimal notation. */
const queryNumberSchema = queryStringSchema
  .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const areaQuerySchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lon: queryNumberSchema.pipe(longitudeSchema),
  radius: queryNumberSchema.pipe(radiusKmSchema),
});

/** Validates a request's parameters, query or body, and throws a 400 that names each bad field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  // Express leaves the body undefined unless the request has one of type JSON.
  if (input === undefined) {
    throw new HttpError(
      400,
      'INVALID_REQUEST',
      'body: is required, with Content-Type application/json',
    );
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `${issue.path.join('.') || 'body'}: ${issue.message}`,
    );
    throw new HttpError(400, 'INVALID_REQUEST', messages.join('; '));
  }
  return result.data;
}
