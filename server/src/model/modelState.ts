import { surfaceStateSchema } from '@treadcast/common';
import { z } from 'zod';
import { createGroundState, type GroundState } from './ground.ts';
import { createTreadState, type TreadState } from './tread.ts';
import type { WeatherSeries } from './weatherSeries.ts';

/** Increment this if a stored field changes its meaning. An added field only needs a default. */
const STATE_VERSION = 1;
/** The initial ground temperature is the mean air temperature over one daily cycle. */
const INITIAL_TEMP_HOURS = 24;

/** Everything that the model carries from one hour to the next. The database stores it as JSON. */
export interface ModelState {
  version: typeof STATE_VERSION;
  ground: GroundState;
  exposed: TreadState;
  shaded: TreadState;
  /** How many of the following hours have no estimate because of an earlier gap in `precipMm`. */
  noEstimateHoursLeft: number;
}

const treadSchema = z.object({
  wetness: z.object({ rainPenalty: z.number(), baseWetness: z.number(), coldWetness: z.number() }),
  drySpellHours: z.number(),
  surfaceState: surfaceStateSchema,
});

/** Give each added field a `.default()`, so that the states of earlier releases still parse. */
const modelStateSchema: z.ZodType<ModelState> = z.object({
  version: z.literal(STATE_VERSION),
  ground: z.object({
    tempC: z.number(),
    snow: z.object({ waterMm: z.number(), isCovering: z.boolean() }),
    frost: z.object({
      degreeHours: z.number(),
      surfaceDegreeHours: z.number(),
      isSurfaceFrozen: z.boolean(),
      thawHoursLeft: z.number(),
    }),
  }),
  exposed: treadSchema,
  shaded: treadSchema,
  noEstimateHoursLeft: z.number(),
});

/** Returns null if `storedState` has another version or lacks a field that has no default. */
export function parseModelState(storedState: unknown): ModelState | null {
  return modelStateSchema.safeParse(storedState).data ?? null;
}

/** The state before the first hour of `series`. `snowDepthM` is the snow depth at that hour. */
export function createInitialState(series: WeatherSeries, snowDepthM: number | null): ModelState {
  const tempsC = series.tempC.filter(tempC => tempC !== null).slice(0, INITIAL_TEMP_HOURS);
  const meanTempC = tempsC.reduce((sum, tempC) => sum + tempC, 0) / Math.max(1, tempsC.length);
  return {
    version: STATE_VERSION,
    ground: createGroundState(meanTempC, snowDepthM ?? 0),
    exposed: createTreadState(),
    shaded: createTreadState(),
    noEstimateHoursLeft: 0,
  };
}
