import type { SurfaceState } from '@treadcast/common';
import {
  advanceGround,
  createGroundState,
  getGroundScore,
  getScoreTerms,
  type GroundState,
} from './ground.ts';
import type { ScoreTerms } from './scoreTerms.ts';
import { getGroundParameters, type Soil } from './soil.ts';
import {
  getWeatherHour,
  interpolateGaps,
  isHourComplete,
  type WeatherSeries,
} from './weatherSeries.ts';

export { roundTerms } from './scoreTerms.ts';
export type { Soil };

/** Everything that the model carries from one hour to the next. JSON-serializable. */
export interface ModelState {
  exposed: GroundState;
  shaded: GroundState;
  /** How many of the following hours have no estimate because of an earlier gap in `precipMm`. */
  noEstimateHoursLeft: number;
}

/** The terms are unrounded, and describe the exposed ground, like `score` and `surfaceState`. */
export interface HourScore extends ScoreTerms {
  score: number;
  shadedScore: number;
  surfaceState: SurfaceState;
}

/** A storm inside a gap in `precipMm` would decide the verdict for about this long. */
const NO_ESTIMATE_HOURS_AFTER_GAP = 72;
/** The initial ground temperature is the mean air temperature over one daily cycle. */
const INITIAL_TEMP_HOURS = 24;

/** The state before the first hour of `series`. `snowDepthM` is the snow depth at that hour. */
export function createInitialState(series: WeatherSeries, snowDepthM: number | null): ModelState {
  const tempsC = series.tempC.filter(tempC => tempC !== null).slice(0, INITIAL_TEMP_HOURS);
  const meanTempC = tempsC.reduce((sum, tempC) => sum + tempC, 0) / Math.max(1, tempsC.length);
  return {
    exposed: createGroundState(meanTempC, snowDepthM ?? 0),
    shaded: createGroundState(meanTempC, snowDepthM ?? 0),
    noEstimateHoursLeft: 0,
  };
}

function getHourScore({ exposed, shaded }: ModelState): HourScore {
  const { rainPenalty, dryingBonus, coldPenalty } = getScoreTerms(exposed);
  const score = getGroundScore(exposed);
  return {
    score,
    // Shaded ground is never drier, but floating-point error could round a tie the other way.
    shadedScore: Math.min(score, getGroundScore(shaded)),
    surfaceState: exposed.surfaceState,
    rainPenalty,
    dryingBonus,
    coldPenalty,
  };
}

function runModel(series: WeatherSeries, soil: Soil, initialState: ModelState, hourCount: number) {
  const filledSeries = interpolateGaps(series);
  const exposedParameters = getGroundParameters(soil, 'exposed');
  const shadedParameters = getGroundParameters(soil, 'shaded');
  const state = structuredClone(initialState);
  const scores: (HourScore | null)[] = [];

  for (let index = 0; index < hourCount; index++) {
    // An incomplete hour still advances the state, so that its rain counts in later hours.
    const weather = getWeatherHour(filledSeries, index, state.exposed.groundTempC);
    advanceGround(state.exposed, weather, exposedParameters);
    advanceGround(state.shaded, weather, shadedParameters);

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
