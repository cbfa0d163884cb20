import {
  findNextRideableTime,
  findRideableEndTime,
  formatDayTime,
  HOUR_MS,
  isRideable,
  isSnowfall,
  type LocalTime,
  type Point,
} from '@treadcast/common';
import type { FormatOptions } from '../../../hooks/useFormatOptions';
import { HOURS_PER_DAY } from '../../../utils/timeline';

/** The point of the current hour, followed by all later points. */
export type UpcomingPoints = [Point, ...Point[]];

/** A main sentence, followed by those that qualify it. None has a final period. */
type Sentences = [string, ...string[]];

function formatTime(time: LocalTime, { localNow, clock }: FormatOptions): string {
  return formatDayTime(time, localNow, clock);
}

function countHoursBetween(startTime: LocalTime, endTime: LocalTime): number {
  return (Date.parse(endTime) - Date.parse(startTime)) / HOUR_MS;
}

/** The points before the first gap. */
function listContiguousPoints(points: UpcomingPoints): Point[] {
  return points.filter((point, index) => countHoursBetween(points[0].time, point.time) === index);
}

/** Names what ends the current rideable run at `points[endIndex]`. */
function describeRunEnd(points: UpcomingPoints, endIndex: number, options: FormatOptions): string {
  const endPoint = points[endIndex]!;
  // An amount fell in the hour before its point, so precipitation starts at the last dry point.
  let dryIndex = endIndex;
  while (dryIndex > 0 && points[dryIndex]!.precipMm > 0) {
    dryIndex--;
  }
  if (dryIndex > 0 && dryIndex < endIndex) {
    const precipitation = isSnowfall(points[dryIndex + 1]!.tempC) ? 'snow' : 'rain';
    const verb = points[0].precipMm > 0 ? 'returns' : 'arrives';
    return `Good until ${precipitation} ${verb} ${formatTime(points[dryIndex]!.time, options)}`;
  }
  const endTime = formatTime(endPoint.time, options);
  return endPoint.surfaceState === 'THAWING'
    ? `Good until it thaws, about ${endTime}`
    : `Rideable until about ${endTime}`;
}

function describeNextRun(points: Point[], endTime: LocalTime, options: FormatOptions): string[] {
  const nextTime = findNextRideableTime(points, Date.parse(endTime));
  return nextTime ? [`Rideable again about ${formatTime(nextTime, options)}`] : [];
}

function describeRideableRun(points: UpcomingPoints, options: FormatOptions): Sentences {
  const endTime = findRideableEndTime(points, options.nowMs);
  if (endTime === null) {
    const knownPoints = listContiguousPoints(points);
    const lastTime = formatTime(knownPoints.at(-1)!.time, options);
    return knownPoints.length > HOURS_PER_DAY && points[0].surfaceState !== 'RAINING'
      ? [`Good through at least ${lastTime}`]
      : [`Rideable until at least ${lastTime}`];
  }
  const isShortRun = findNextRideableTime(points, options.nowMs) !== points[0].time;
  const endIndex = countHoursBetween(points[0].time, endTime);
  const sentence = isShortRun
    ? `Rideable only until about ${formatTime(endTime, options)}`
    : describeRunEnd(points, endIndex, options);
  return [sentence, ...describeNextRun(points, endTime, options)];
}

function describeWait(points: UpcomingPoints, options: FormatOptions): Sentences {
  const startTime = findNextRideableTime(points, options.nowMs);
  if (startTime === null) {
    const knownPoints = listContiguousPoints(points);
    const lastTime = formatTime(knownPoints.at(-1)!.time, options);
    return knownPoints.some(point => isRideable(point.score))
      ? [`No lasting rideable spell through ${lastTime}`]
      : [`Not rideable through at least ${lastTime}`];
  }
  const sentence = `Rideable from about ${formatTime(startTime, options)}`;
  const endTime = findRideableEndTime(points, Date.parse(startTime));
  return endTime && countHoursBetween(startTime, endTime) < HOURS_PER_DAY
    ? [
        `${sentence}, but only until ${formatTime(endTime, options)}`,
        ...describeNextRun(points, endTime, options),
      ]
    : [sentence];
}

/** Null where shaded ground is unknown, or has the same outlook as exposed ground. */
function describeShadedGround(points: UpcomingPoints, options: FormatOptions): string | null {
  const { score, shadedScore } = points[0];
  if (shadedScore === null) {
    return null;
  }
  if (isRideable(shadedScore)) {
    const wetPoint = points.find(point => !isRideable(point.shadedScore ?? point.score));
    const exposedEndTime = findRideableEndTime(points, options.nowMs);
    const isMuchEarlier =
      wetPoint &&
      (!exposedEndTime || countHoursBetween(wetPoint.time, exposedEndTime) >= HOURS_PER_DAY / 2);
    return isMuchEarlier && isRideable(wetPoint.score)
      ? `Shaded ground only lasts until ${formatTime(wetPoint.time, options)}`
      : null;
  }
  const shadedTime = findNextRideableTime(points, options.nowMs, 'shaded');
  if (!isRideable(score) && shadedTime === findNextRideableTime(points, options.nowMs)) {
    return null;
  }
  return shadedTime
    ? `Shaded ground needs until ${formatTime(shadedTime, options)}`
    : 'Shaded ground has no rideable spell in this forecast';
}

/** When the network becomes, or stops being, rideable. It claims nothing about hours in a gap. */
export function describeTiming(points: UpcomingPoints, options: FormatOptions): Sentences {
  const sentences = isRideable(points[0].score)
    ? describeRideableRun(points, options)
    : describeWait(points, options);
  const shadedSentence = describeShadedGround(points, options);
  return shadedSentence ? [...sentences, shadedSentence] : sentences;
}
