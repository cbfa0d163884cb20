import type { SurfaceState } from '@treadcast/common';
import { getDrainageFactor } from './drainage.ts';
import { getAirEvaporationRate, getSolarEvaporationRate } from './evaporation.ts';
import { advanceGround } from './ground.ts';
import type { ModelState } from './modelState.ts';
import type { ScoreTerms } from './scoreTerms.ts';
import { getSoilParameters, type Soil, type SoilParameters } from './soil.ts';
import { advanceTread, getTreadScore } from './tread.ts';
import {
  getWeatherHour,
  interpolateGaps,
  isHourComplete,
  type WeatherHour,
  type WeatherSeries,
} from './weatherSeries.ts';
import { getScoreTerms } from './wetness.ts';

export type { ModelState };

/** The terms are unrounded, and describe the exposed ground, like `score` and `surfaceState`. */
export interface HourScore extends ScoreTerms {
  score: number;
  shadedScore: number;
  surfaceState: SurfaceState;
}

/** A storm inside a gap in `precipMm` would decide the verdict for about this long. */
const NO_ESTIMATE_HOURS_AFTER_GAP = 72;

function advanceHour(state: ModelState, weather: WeatherHour, parameters: SoilParameters): void {
  const { rainMm, meltMm } = advanceGround(state.ground, weather);
  const fluxes = {
    precipMm: weather.precipMm,
    rainMm,
    meltMm,
    airEvaporationRate: getAirEvaporationRate(weather),
    solarEvaporationRate: getSolarEvaporationRate(weather),
    drainageFactor: getDrainageFactor(state.ground.tempC, parameters.minDrainageFactor),
  };
  advanceTread(state.exposed, state.ground, fluxes, parameters.exposed);
  advanceTread(state.shaded, state.ground, fluxes, parameters.shaded);
}

function getHourScore({ exposed, shaded }: ModelState): HourScore {
  const { rainPenalty, dryingBonus, coldPenalty } = getScoreTerms(exposed.wetness);
  return {
    score: getTreadScore(exposed),
    shadedScore: getTreadScore(shaded),
    surfaceState: exposed.surfaceState,
    rainPenalty,
    dryingBonus,
    coldPenalty,
  };
}

function runModel(series: WeatherSeries, soil: Soil, initialState: ModelState, hourCount: number) {
  const filledSeries = interpolateGaps(series);
  const parameters = getSoilParameters(soil);
  const state = structuredClone(initialState);
  const scores: (HourScore | null)[] = [];

  for (let index = 0; index < hourCount; index++) {
    // An incomplete hour still advances the state, so that its rain counts in later hours.
    advanceHour(state, getWeatherHour(filledSeries, index, state.ground.tempC), parameters);

    const hasEstimate = state.noEstimateHoursLeft === 0 && isHourComplete(filledSeries, index);
    scores.push(hasEstimate ? getHourScore(state) : null);
    state.noEstimateHoursLeft =
      filledSeries.precipMm[index] === null
        ? NO_ESTIMATE_HOURS_AFTER_GAP
        : Math.max(0, state.noEstimateHoursLeft - 1);
  }
  return { scores, state };
}

/**
 * Scores each hour of `series`. An hour has no estimate (null) if a variable is missing after
 * interpolation, or if it lies within `NO_ESTIMATE_HOURS_AFTER_GAP` of a missing `precipMm`.
 */
export function scoreHours(
  series: WeatherSeries,
  soil: Soil,
  initialState: ModelState,
): (HourScore | null)[] {
  return runModel(series, soil, initialState, series.precipMm.length).scores;
}

/** The state after the first `hourCount` hours, from which the remaining hours score unchanged. */
export function advanceState(
  series: WeatherSeries,
  soil: Soil,
  initialState: ModelState,
  hourCount: number,
): ModelState {
  return runModel(series, soil, initialState, hourCount).state;
}
