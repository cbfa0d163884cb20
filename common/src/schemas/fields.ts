import { z } from 'zod';
import { SURFACE_STATES } from '../surface.ts';
import { MAX_SCORE, VERDICTS } from '../verdict.ts';

export const localTimeSchema = z.iso.datetime({ offset: true, precision: 0 });
export const scoreSchema = z.int().min(0).max(MAX_SCORE);
export const verdictSchema = z.enum(VERDICTS);
export const surfaceStateSchema = z.enum(SURFACE_STATES);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const networkIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,120}$/, 'must be 1 to 120 lowercase letters, digits or hyphens');

export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

const MAX_RADIUS_KM = 500;
export const radiusKmSchema = z.number().positive().max(MAX_RADIUS_KM);

/** An opaque value that a store or a push service issued. */
export const tokenSchema = z
  .string()
  .regex(/^[ -~]{1,12000}$/, 'must be 1 to 12000 printable ASCII characters');
