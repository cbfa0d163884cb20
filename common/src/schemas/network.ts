import { z } from 'zod';
import {
  latitudeSchema,
  localTimeSchema,
  longitudeSchema,
  networkIdSchema,
  scoreSchema,
  surfaceStateSchema,
  verdictSchema,
} from './fields.ts';

export const DRAINAGE_CLASSES = ['fast', 'moderate', 'slow'] as const;
export type DrainageClass = (typeof DRAINAGE_CLASSES)[number];

export const TERRAINS = ['rocky', 'loam', 'clay', 'sand'] as const;
export type Terrain = (typeof TERRAINS)[number];

export const MAX_SEARCH_LENGTH = 100;
export const CONDITIONS_FORECAST_HOURS = 72;

/** A GeoJSON polygon. Each position is `[lon, lat]`; rings after the first are holes. */
export const boundarySchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.tuple([longitudeSchema, latitudeSchema])).min(4)).min(1),
});
export type Boundary = z.infer<typeof boundarySchema>;

export const networkSchema = z.object({
  id: networkIdSchema,
  name: z.string(),
  town: z.string(),
  region: z.string(),
  country: z.enum(['US', 'CA']),
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: z.string(),
  drainageClass: z.enum(DRAINAGE_CLASSES),
  terrain: z.enum(TERRAINS),
  hasExposureSplit: z.boolean(),
  boundary: boundarySchema.nullable(),
  landManager: z.string().nullable(),
  statusUrl: z.string().nullable(),
});
export type Network = z.infer<typeof networkSchema>;

export const conditionsSchema = z.object({
  score: scoreSchema,
  verdict: verdictSchema,
  surfaceState: surfaceStateSchema,
  modelTime: localTimeSchema,
  nextRideableTime: localTimeSchema.nullable(),
  /** The current hour, which is the time of `forecastScores[0]`. */
  forecastStartTime: localTimeSchema,
  /** One score per hour; null where that hour has no estimate. */
  forecastScores: z.array(scoreSchema.nullable()),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const networkSummarySchema = networkSchema.extend({
  distanceKm: z.number().nullable(),
  conditions: conditionsSchema.nullable(),
});
export type NetworkSummary = z.infer<typeof networkSummarySchema>;

export const networkListSchema = z.object({
  networks: z.array(networkSummarySchema),
  isOutsideRadius: z.boolean(),
});
export type NetworkList = z.infer<typeof networkListSchema>;
