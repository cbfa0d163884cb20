import { clamp } from './clamp.ts';

export interface SnowState {
  waterMm: number;
  isCovering: boolean;
}

/** 3 mm of water a day for each °C above zero. */
const MELT_MM_PER_DEGREE_HOUR = 0.125;
/** About 5 cm of fresh snow. */
const COVER_START_MM = 5;
/** Below `COVER_START_MM`, so that flurries on a melting cover don't toggle the state. */
const COVER_END_MM = 3;
/** Settled snow has about 30% of the density of water. */
const WATER_MM_PER_DEPTH_M = 300;
/** Bounds the effect of a wrong modeled depth, such as a glacier's in the same grid cell. */
const MAX_INITIAL_DEPTH_M = 2;

export function createSnowState(snowDepthM: number): SnowState {
  const waterMm = clamp(snowDepthM, 0, MAX_INITIAL_DEPTH_M) * WATER_MM_PER_DEPTH_M;
  return { waterMm, isCovering: waterMm >= COVER_START_MM };
}

/** Advances `snow` by one hour, in place. Returns the hour's meltwater in mm. */
export function advanceSnow(snow: SnowState, snowfallMm: number, tempC: number): number {
  const availableMm = snow.waterMm + snowfallMm;
  const meltMm = clamp(MELT_MM_PER_DEGREE_HOUR * tempC, 0, availableMm);
  snow.waterMm = availableMm - meltMm;
  snow.isCovering = snow.waterMm >= (snow.isCovering ? COVER_END_MM : COVER_START_MM);
  return meltMm;
}
