import type { LiquidWater } from './ground.ts';
import type { ScoreTerms } from './scoreTerms.ts';
import type { TreadParameters } from './soil.ts';

/** Three sums of the same precipitation, in score points. The score's terms are their differences. */
export interface WetnessState {
  /** Decays by drainage alone. */
  rainPenalty: number;
  /** Decays by drainage and evaporation. */
  baseWetness: number;
  /** Like `baseWetness`, but cold ground drains more slowly, and snow counts when it melts. */
  coldWetness: number;
}

export interface WaterFluxes extends LiquidWater {
  precipMm: number;
  airEvaporationRate: number;
  solarEvaporationRate: number;
  drainageFactor: number;
}

/** A saturated subsoil absorbs nothing, so each mm wets cold ground up to twice as much. */
const COLD_GROUND_EXTRA_WETTING = 1;
/** Cold ground holds no more than this, and the excess runs off. */
const MAX_COLD_WETNESS = 120;

export function createWetnessState(): WetnessState {
  return { rainPenalty: 0, baseWetness: 0, coldWetness: 0 };
}

/** Advances `wetness` by one hour, in place. */
export function advanceWetness(
  wetness: WetnessState,
  fluxes: WaterFluxes,
  { rainCoefficient, decayHours, solarFraction }: TreadParameters,
): void {
  const { precipMm, rainMm, meltMm, drainageFactor } = fluxes;
  const evaporationRate = fluxes.airEvaporationRate + fluxes.solarEvaporationRate * solarFraction;

  const inflow = rainCoefficient * precipMm;
  wetness.rainPenalty = wetness.rainPenalty * Math.exp(-1 / decayHours) + inflow;
  wetness.baseWetness = wetness.baseWetness * Math.exp(-1 / decayHours - evaporationRate) + inflow;

  const coldMultiplier = 1 + COLD_GROUND_EXTRA_WETTING * (1 - drainageFactor);
  const coldInflow = rainCoefficient * (rainMm + meltMm) * coldMultiplier;
  wetness.coldWetness = Math.min(
    wetness.coldWetness * Math.exp(-drainageFactor / decayHours - evaporationRate) + coldInflow,
    Math.max(MAX_COLD_WETNESS, wetness.baseWetness),
  );
}

export function getTotalWetness({ baseWetness, coldWetness }: WetnessState): number {
  return Math.max(baseWetness, coldWetness);
}

export function getScoreTerms(wetness: WetnessState): ScoreTerms {
  return {
    rainPenalty: wetness.rainPenalty,
    dryingBonus: wetness.rainPenalty - wetness.baseWetness,
    coldPenalty: getTotalWetness(wetness) - wetness.baseWetness,
  };
}
