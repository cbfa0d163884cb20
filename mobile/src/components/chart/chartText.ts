import {
  floorToHour,
  formatDayTime,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
  getVerdict,
  isSnowfall,
  VERDICT_LABELS,
  type Point,
  type SurfaceState,
  type Units,
} from '@treadcast/common';
import type { FormatOptions } from '../../hooks/useFormatOptions';
import {
  getNearestEntry,
  listEntriesFrom,
  type Timeline,
  type TimelineEntry,
} from '../../utils/timeline';

const SURFACE_LABELS: Partial<Record<SurfaceState, string>> = {
  DUSTY: 'dusty',
  FROZEN: 'frozen',
  SNOW_COVERED: 'snowy',
  THAWING: 'thawing',
};

export function formatScore(score: number): string {
  return `${VERDICT_LABELS[getVerdict(score)]} ${score}`;
}

/** "Past", "Now" or "Forecast · frozen". An elapsed hour of a cached forecast is still a forecast. */
export function formatHourStatus({ time, point }: TimelineEntry, nowMs: number): string {
  const offsetMs = Date.parse(time) - floorToHour(nowMs);
  const period = (point?.isForecast ?? offsetMs > 0) ? 'Forecast' : 'Past';
  const surfaceLabel = point && SURFACE_LABELS[point.surfaceState];
  return [offsetMs === 0 ? 'Now' : period, surfaceLabel].filter(Boolean).join(' · ');
}

/** The amount of snow is its water, not its depth, hence "as snow". */
export function formatHourPrecipitation({ precipMm, tempC }: Point, units: Units): string {
  if (precipMm === 0) {
    return 'No rain';
  }
  return `${formatPrecipitation(precipMm, units)} ${isSnowfall(tempC) ? 'as snow' : 'rain'}`;
}

/** What a screen reader says for one hour. */
export function describeHour(
  entry: TimelineEntry,
  isShadedVisible: boolean,
  { nowMs, localNow, units, clock }: FormatOptions,
): string {
  const { time, point } = entry;
  const dayTime = formatDayTime(time, localNow, clock);
  if (!point) {
    return `${dayTime}, no estimate`;
  }
  const shadedScore = isShadedVisible ? point.shadedScore : null;
  return [
    dayTime,
    formatScore(point.score),
    ...(shadedScore === null ? [] : [`shaded ${formatScore(shadedScore)}`]),
    formatHourStatus(entry, nowMs),
    formatHourPrecipitation(point, units),
    formatTemperature(point.tempC, units),
    `wind ${formatWindSpeed(point.windKph, units)}`,
  ].join(', ');
}

/** What a screen reader says for the whole chart: its range, and the extremes from now on. */
export function summarizeChart(timeline: Timeline, options: FormatOptions): string {
  function formatEntryTime({ time }: TimelineEntry): string {
    return formatDayTime(time, options.localNow, options.clock);
  }

  const startTime = formatEntryTime(getNearestEntry(timeline, timeline.startHour));
  const endTime = formatEntryTime(getNearestEntry(timeline, timeline.endHour));
  const summary = `Chart of hourly scores from ${startTime} to ${endTime}.`;
  const points = listEntriesFrom(timeline, options.nowMs).flatMap(entry => entry.point ?? []);
  if (points.length === 0) {
    return summary;
  }
  const best = points.reduce((first, second) => (second.score > first.score ? second : first));
  const worst = points.reduce((first, second) => (second.score < first.score ? second : first));
  return [
    summary,
    `Best ahead: ${formatScore(best.score)}, ${formatEntryTime(best)}.`,
    `Worst ahead: ${formatScore(worst.score)}, ${formatEntryTime(worst)}.`,
  ].join(' ');
}
