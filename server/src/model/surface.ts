import { MAX_SCORE, VERDICT_MIN_SCORES, type SurfaceState } from '@treadcast/common';
import { isDusty } from './dust.ts';
import type { GroundState, LiquidWater } from './ground.ts';
import type { TreadState } from './tread.ts';
import { getTotalWetness } from './wetness.ts';

/** Ground with this wetness turns to mud in a thaw, and is icy when frozen. */
const MUD_START_WETNESS = 20;
const RAIN_START_MM = 0.5;
/** A state ends at a lower threshold than it starts at, so that it doesn't flicker. */
const MUD_END_WETNESS = 15;
const RAIN_END_MM = 0.1;

const MAX_SOFT_SCORE = VERDICT_MIN_SCORES.TACKY_CAUTION - 1;
const MAX_CAUTION_SCORE = VERDICT_MIN_SCORES.RIDEABLE - 1;
const MAX_RIDEABLE_SCORE = VERDICT_MIN_SCORES.PRIME - 1;

function isThawing(
  { wetness, surfaceState }: TreadState,
  { frost, snow }: GroundState,
  meltMm: number,
): boolean {
  if (frost.isSurfaceFrozen || frost.thawHoursLeft === 0) {
    return false;
  }
  return surfaceState === 'THAWING'
    ? snow.waterMm > 0 || getTotalWetness(wetness) >= MUD_END_WETNESS
    : (snow.isCovering && meltMm > 0) || getTotalWetness(wetness) >= MUD_START_WETNESS;
}

/** Classifies the current hour. `tread.surfaceState` is still the previous hour's. */
export function getNextSurfaceState(
  tread: TreadState,
  ground: GroundState,
  { rainMm, meltMm }: LiquidWater,
): SurfaceState {
  if (isThawing(tread, ground, meltMm)) {
    return 'THAWING';
  }
  if (ground.snow.isCovering) {
    return 'SNOW_COVERED';
  }
  if (ground.frost.isSurfaceFrozen) {
    return 'FROZEN';
  }
  if (rainMm >= (tread.surfaceState === 'RAINING' ? RAIN_END_MM : RAIN_START_MM)) {
    return 'RAINING';
  }
  return isDusty(tread.drySpellHours) ? 'DUSTY' : 'NORMAL';
}

/** The highest score that the surface allows. */
export function getSurfaceCap({ surfaceState, wetness }: TreadState): number {
  switch (surfaceState) {
    case 'THAWING':
      return MAX_SOFT_SCORE;
    case 'SNOW_COVERED':
      return MAX_CAUTION_SCORE;
    case 'FROZEN':
      return getTotalWetness(wetness) >= MUD_START_WETNESS ? MAX_CAUTION_SCORE : MAX_RIDEABLE_SCORE;
    default:
      return MAX_SCORE;
  }
}
