import {
  findPointAt,
  formatDayTime,
  formatPrecipitation,
  HOUR_MS,
  isRideable,
  isSnowfall,
  type Point,
} from '@treadcast/common';
import type { FormatOptions } from '../../../hooks/useFormatOptions';
import { describeTiming } from './timing';

export interface Answer {
  headline: string;
  /** Whole sentences. Empty if the headline says it all. */
  explanation: string;
}

const RECENT_RAIN_HOURS = 72;
const MIN_RECENT_RAIN_MM = 1;

/** The headline for a `surfaceState` that takes precedence over the timing, else null. */
function describeSurface({ surfaceState, score }: Point): string | null {
  switch (surfaceState) {
    case 'RAINING':
      return isRideable(score)
        ? 'Raining now: expect slick trails'
        : 'Raining now: too wet to ride';
    case 'THAWING':
      return 'Thawing: riding now leaves ruts';
    case 'SNOW_COVERED':
      return 'Snow is covering the trails';
    case 'FROZEN':
      return isRideable(score) ? 'Frozen: firm while the cold holds' : 'Frozen wet: expect ice';
    default:
      return null;
  }
}

function describeCause(points: Point[], current: Point, options: FormatOptions): string | null {
  if (current.precipMm > 0) {
    return isSnowfall(current.tempC) ? 'Snow is falling' : 'Light rain is falling';
  }
  if (current.surfaceState === 'DUSTY') {
    return 'Dry and dusty: expect loose corners';
  }
  if (current.verdict === 'PRIME') {
    return null;
  }
  if (current.coldPenalty > current.rainPenalty - current.dryingBonus) {
    return 'The ground is cold, so it dries slowly';
  }
  const currentMs = Date.parse(current.time);
  const rainMm = points
    .filter(point => {
      const ageHours = (currentMs - Date.parse(point.time)) / HOUR_MS;
      return ageHours >= 0 && ageHours < RECENT_RAIN_HOURS && !isSnowfall(point.tempC);
    })
    .reduce((totalMm, point) => totalMm + point.precipMm, 0);
  return rainMm >= MIN_RECENT_RAIN_MM
    ? `Drying after ${formatPrecipitation(rainMm, options.units)} of rain in 3 days`
    : 'Still drying after earlier rain';
}

function joinSentences(sentences: (string | null)[]): string {
  return sentences.flatMap(sentence => (sentence ? `${sentence}.` : [])).join(' ');
}

/** Describes the current hour's conditions, their cause, and when they change. */
export function buildAnswer(points: Point[], options: FormatOptions): Answer {
  const { nowMs, localNow, clock } = options;
  const current = findPointAt(points, nowMs);
  const laterPoints = points.filter(point => Date.parse(point.time) > nowMs);
  if (!current) {
    return {
      headline: 'Conditions right now are unknown',
      explanation: laterPoints[0]
        ? `Weather records are missing. Estimates resume ${formatDayTime(laterPoints[0].time, localNow, clock)}.`
        : 'The last estimate has run out. Pull down to check for a new one.',
    };
  }
  const [timing, ...qualifiers] = describeTiming([current, ...laterPoints], options);
  const surface = describeSurface(current);
  const firstSentence = surface ? timing : describeCause(points, current, options);
  return {
    headline: surface ?? timing,
    explanation: joinSentences([firstSentence, ...qualifiers]),
  };
}
