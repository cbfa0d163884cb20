import {
  DAY_MS,
  floorToHour,
  HOUR_MS,
  SURFACE_STATES,
  TIER_LIMITS,
  type Network,
} from '@treadcast/common';
import type { HourArrays } from '../db/hourColumns.ts';
import type { NetworkHours, WeatherHistory } from '../db/weatherHistory.ts';
import { createInitialState, parseModelState, type ModelState } from '../model/modelState.ts';
import { advanceState, scoreHours } from '../model/scoreModel.ts';
import { roundTerms } from '../model/scoreTerms.ts';
import type { WeatherSeries } from '../model/weatherSeries.ts';
import { isDaylightHour } from '../time/daylight.ts';
import type { LocationWeather } from './forecastResponse.ts';
import { mergeWeather, sliceSeries } from './mergeWeather.ts';

/** The 30 days that Pro shows, after 30 days of warm-up for the model. */
const FIRST_LOAD_DAYS = 60;
/** The weather API revises recent hours, so a refresh overlaps the previous one. */
const REVISION_DAYS = 2;
const RETAINED_HOURS = TIER_LIMITS.pro.historyHours + 24;

/**
 * Drops a history that no fetch can reach back to, since the snow that fell in between is unknown.
 * A state that this release can't read becomes null, and the model warms up as on a first load.
 */
function validateHistory(
  history: WeatherHistory | undefined,
  nowMs: number,
): WeatherHistory | undefined {
  if (!history || history.modelTime.getTime() < nowMs - FIRST_LOAD_DAYS * DAY_MS) {
    return undefined;
  }
  return { ...history, initialState: parseModelState(history.initialState) };
}

/** The earliest time that a refresh must fetch. It reaches back over an outage. */
export function getFetchStartMs(storedHistory: WeatherHistory | undefined, nowMs: number): number {
  const history = validateHistory(storedHistory, nowMs);
  const firstLoadStartMs = nowMs - FIRST_LOAD_DAYS * DAY_MS;
  if (!history?.initialState) {
    return firstLoadStartMs;
  }
  return Math.max(firstLoadStartMs, history.modelTime.getTime() - REVISION_DAYS * DAY_MS);
}

function buildHourArrays(
  network: Network,
  startMs: number,
  series: WeatherSeries,
  initialState: ModelState,
): HourArrays {
  const hours = scoreHours(series, network, initialState);
  const terms = hours.map(hour => hour && roundTerms(hour));
  return {
    ...series,
    isDaylight: hours.map((_, index) => isDaylightHour(startMs + index * HOUR_MS, network)),
    score: hours.map(hour => hour && hour.score),
    shadedScore: hours.map(hour => hour && hour.shadedScore),
    surfaceStateIndex: hours.map(hour => hour && SURFACE_STATES.indexOf(hour.surfaceState)),
    rainPenalty: terms.map(term => term && term.rainPenalty),
    dryingBonus: terms.map(term => term && term.dryingBonus),
    coldPenalty: terms.map(term => term && term.coldPenalty),
  };
}

/**
 * Merges `fetched` into `storedHistory`, prunes the hours that no tier shows, and scores the rest.
 * Returns null if `fetched` has no complete hour from the current one on.
 */
export function buildNetworkHours(
  network: Network,
  storedHistory: WeatherHistory | undefined,
  fetched: LocationWeather,
  nowMs: number,
): NetworkHours | null {
  const history = validateHistory(storedHistory, nowMs);
  const merged = mergeWeather(history, fetched, nowMs);
  if (!merged) {
    return null;
  }
  // If the first hour has no depth, a later depth counts some snow twice, which is safer than none.
  const snowDepthM =
    fetched.snowDepthM.find(
      (depthM, index) => depthM !== null && fetched.startMs + index * HOUR_MS >= merged.startMs,
    ) ?? null;
  const mergedState = history?.initialState ?? createInitialState(merged.series, snowDepthM);

  // The state advances over the pruned hours, so that pruning never changes a score.
  const startMs = Math.max(merged.startMs, floorToHour(nowMs) - RETAINED_HOURS * HOUR_MS);
  const prunedHourCount = (startMs - merged.startMs) / HOUR_MS;
  const initialState = advanceState(merged.series, network, mergedState, prunedHourCount);
  const series = sliceSeries(merged.series, prunedHourCount);
  const arrays = buildHourArrays(network, startMs, series, initialState);
  return { modelTimeMs: nowMs, startMs, initialState, arrays };
}
