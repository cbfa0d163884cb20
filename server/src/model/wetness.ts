import type { GroundParameters } from './soil.ts';

/** Three sums of the same precipitation, in score points. The score's terms are their differences. */
export interface WetnessState {
  /** Decays by drainage alone. */
  rainPenalty: number;
  /** Decays by drainage and evaporation. */
  baseWetness: number;
  /** Like `baseWetness`, but cold ground drains more slowly, and snow counts when it melts. */
  coldWetness: number;
}

export interface WaterFluxes {
  precipMm: number;
  /** Rain and meltwater. */
  liquidMm: number;
  evaporationRate: number;
  drainageFactor: number;
}

/** A saturated subsoil absorbs nothing, so each mm wets cold ground up to 50% more. */
const COLD_GROUND_EXTRA_WETTING = 0.5;
/** Cold ground holds no more than this, and the excess runs off. */
const MAX_COLD_WETNESS = 120;

export function createWetnessState(): WetnessState {
  return { rainPenalty: 0, baseWetness: 0, coldWetness: 0 };
}

/** Advances `wetness` by one hour, in place. */
export function advanceWetness(
  wetness: WetnessState,
  { precipMm, liquidMm, evaporationRate, drainageFactor }: WaterFluxes,
  { rainCoefficient, decayHours }: GroundParameters,
): void {
  const inflow = rainCoefficient * precipMm;
  wetness.rainPenalty = wetness.rainPenalty * Math.exp(-1 / decayHours) + inflow;
  wetness.baseWetness = wetness.baseWetness * Math.exp(-1 / decayHours - evaporationRate) + inflow;

  const coldMultiplier = 1 + COLD_GROUND_EXTRA_WETTING * (1 - drainageFactor);
  const coldInflow = rainCoefficient * liquidMm * coldMultiplier;
  wetness.coldWetness = Math.min(
    wetness.coldWetness * Math.exp(-drainageFactor / decayHours - evaporationRate) + coldInflow,
    Math.max(MAX_COLD_WETNESS, wetness.baseWetness),
  );
}

export function getTotalWetness({ baseWetness, coldWetness }: WetnessState): number {
  return Math.max(baseWetness, coldWetness);
}
