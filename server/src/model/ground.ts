import { isSnowfall, MAX_SCORE, type SurfaceState } from '@treadcast/common';
import { clamp } from './clamp.ts';
import type { GroundParameters } from './soil.ts';
import type { WeatherHour } from './weatherSeries.ts';

export interface GroundState {
  rainPenalty: number;
  baseWetness: number;
  coldWetness: number;
  groundTempC: number;
  snowWaterMm: number;
  frostDegreeHours: number;
  thawHoursLeft: number;
  isFrozen: boolean;
}

export function createGroundState(groundTempC: number, snowWaterMm: number): GroundState {
  return {
    rainPenalty: 0,
    baseWetness: 0,
    coldWetness: 0,
    groundTempC,
    snowWaterMm,
    frostDegreeHours: 0,
    thawHoursLeft: 0,
    isFrozen: false,
  };
}

/** Advances `state` by one hour, in place, and scores that hour. */
export function advanceGround(
  state: GroundState,
  weather: WeatherHour,
  parameters: GroundParameters,
) {
  const { precipMm, tempC, humidityPct, solarWm2, windKph } = weather;
  const { rainCoefficient, decayHours, minDrainageFactor, solarFraction } = parameters;
  const deficitKpa =
    0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3)) * (1 - clamp(humidityPct, 0, 100) / 100);
  const evaporationRate =
    0.000015 * solarWm2 * solarFraction + 0.002 * deficitKpa * (1 + windKph / 15);
  state.rainPenalty = state.rainPenalty * Math.exp(-1 / decayHours) + rainCoefficient * precipMm;
  state.baseWetness =
    state.baseWetness * Math.exp(-1 / decayHours - evaporationRate) + rainCoefficient * precipMm;

  state.groundTempC += (tempC - state.groundTempC) / 240;
  const drainageFactor = clamp((state.groundTempC - 4) / 14, minDrainageFactor, 1);
  const rainMm = isSnowfall(tempC) ? 0 : precipMm;
  state.snowWaterMm += precipMm - rainMm;
  const meltMm = clamp(0.125 * tempC, 0, state.snowWaterMm);
  state.snowWaterMm -= meltMm;
  state.coldWetness = Math.min(
    state.coldWetness * Math.exp(-drainageFactor / decayHours - evaporationRate) +
      rainCoefficient * (rainMm + meltMm),
    Math.max(120, state.baseWetness),
  );
  state.frostDegreeHours = clamp(state.frostDegreeHours - tempC, 0, 1500);
  const hasFrost = state.frostDegreeHours >= 24;
  state.thawHoursLeft = hasFrost ? 24 : Math.max(0, state.thawHoursLeft - 1);
  state.isFrozen = state.isFrozen ? tempC <= 0 : hasFrost && tempC <= -2;

  const { rainPenalty } = state;
  const dryingBonus = rainPenalty - state.baseWetness;
  const coldPenalty = Math.max(0, state.coldWetness - state.baseWetness);
  const isWet = state.baseWetness + coldPenalty >= 20;
  let surfaceState: SurfaceState = rainMm >= 0.5 ? 'RAINING' : 'NORMAL';
  let cap = MAX_SCORE;
  if (!state.isFrozen && state.thawHoursLeft > 0 && (meltMm > 0 || isWet)) {
    [surfaceState, cap] = ['THAWING', 39];
  } else if (state.snowWaterMm >= 5) {
    [surfaceState, cap] = ['SNOW_COVERED', 59];
  } else if (state.isFrozen) {
    [surfaceState, cap] = ['FROZEN', isWet ? 59 : 79];
  }
  const score = clamp(Math.round(MAX_SCORE - rainPenalty + dryingBonus - coldPenalty), 0, cap);
  return { score, surfaceState, rainPenalty, dryingBonus, coldPenalty };
}
