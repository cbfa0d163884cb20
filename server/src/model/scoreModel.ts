import type { SurfaceState } from '@treadcast/common';
import { advanceGround, createGroundState, type GroundState } from './ground.ts';
import type { ScoreTerms } from './scoreTerms.ts';
import { getGroundParameters, type Soil } from './soil.ts';
import { interpolateGaps, type WeatherSeries } from './weatherSeries.ts';

export { roundTerms } from './scoreTerms.ts';
export type { Soil };

/** Everything that the model carries from one hour to the next. JSON-serializable. */
export interface ModelState {
  exposed: GroundState;
  shaded: GroundState;
  /** How many of the following hours have no estimate because of an earlier gap in `precipMm`. */
  noEstimateHoursLeft: number;
}

export interface HourScore extends ScoreTerms {
  score: number;
  shadedScore: number;
  surfaceState: SurfaceState;
}

/** A storm inside a gap in `precipMm` would decide the verdict for about this long. */
const NO_ESTIMATE_HOURS_AFTER_GAP = 72;
const INITIAL_TEMP_HOURS = 24;

/** The state before the first hour of `series`. `snowDepthM` is the snow depth at that hour. */
export function createInitialState(series: WeatherSeries, snowDepthM: number | null): ModelState {
  const tempsC = series.tempC.filter(tempC => tempC !== null).slice(0, INITIAL_TEMP_HOURS);
  const meanTempC = tempsC.reduce((sum, tempC) => sum + tempC, 0) / Math.max(1, tempsC.length);
  return {
    exposed: createGroundState(meanTempC, (snowDepthM ?? 0) * 300),
    shaded: createGroundState(meanTempC, (snowDepthM ?? 0) * 300),
    noEstimateHoursLeft: 0,
  };
}

function runModel(series: WeatherSeries, soil: Soil, initialState: ModelState, hourCount: number) {
  const filledSeries = interpolateGaps(series);
  const exposedParameters = getGroundParameters(soil, 'exposed');
  const shadedParameters = getGroundParameters(soil, 'shaded');
  const state: ModelState = {
    ...initialState,
    exposed: { ...initialState.exposed },
    shaded: { ...initialState.shaded },
  };
  const scores: (HourScore | null)[] = [];

  for (let index = 0; index < hourCount; index++) {
    const precipMm = filledSeries.precipMm[index] ?? null;
    const tempC = filledSeries.tempC[index] ?? null;
    const humidityPct = filledSeries.humidityPct[index] ?? null;
    const solarWm2 = filledSeries.solarWm2[index] ?? null;
    const windKph = filledSeries.windKph[index] ?? null;

    // An incomplete hour still advances the state, so that its rain counts. The defaults add no drying.
    const weather = {
      precipMm: precipMm ?? 0,
      tempC: tempC ?? state.exposed.groundTempC,
      humidityPct: humidityPct ?? 100,
      solarWm2: solarWm2 ?? 0,
      windKph: windKph ?? 0,
    };
    const exposed = advanceGround(state.exposed, weather, exposedParameters);
    const shaded = advanceGround(state.shaded, weather, shadedParameters);

    const isComplete =
      precipMm !== null &&
      tempC !== null &&
      humidityPct !== null &&
      solarWm2 !== null &&
      windKph !== null;
    const hasEstimate = isComplete && state.noEstimateHoursLeft === 0;
    state.noEstimateHoursLeft =
      precipMm === null ? NO_ESTIMATE_HOURS_AFTER_GAP : Math.max(0, state.noEstimateHoursLeft - 1);
    scores.push(
      hasEstimate ? { shadedScore: Math.min(exposed.score, shaded.score), ...exposed } : null,
    );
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
