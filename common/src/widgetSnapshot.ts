import { z } from 'zod';
import { getScoreAt } from './currentScore.ts';
import { formatDayTime, formatModelTime, type ClockFormat } from './formatTime.ts';
import { verdictSchema } from './schemas/fields.ts';
import { CONDITIONS_FORECAST_HOURS, type Conditions, type Network } from './schemas/network.ts';
import { DAY_MS, floorToHour, HOUR_MS, toLocalTime, toWallClock } from './time.ts';
import { getVerdict, isRideable, VERDICT_LABELS, type Verdict } from './verdict.ts';

/** The native readers ignore a snapshot of any other version. */
export const WIDGET_SNAPSHOT_VERSION = 1;
export const APP_URL_PREFIX = 'treadcast://';

const MAX_ROW_COUNT = 4;
/** Keeps the spoken summary under a minute. */
const MAX_SUMMARY_NETWORK_COUNT = 10;
const NO_ESTIMATE_LABEL = 'NO ESTIMATE';

const widgetRowSchema = z.object({
  name: z.string(),
  url: z.string(),
  /** Selects the badge color. Null where `verdictLabel` says that there is no verdict. */
  verdict: verdictSchema.nullable(),
  verdictLabel: z.string(),
  modelTimeLabel: z.string(),
});

const widgetEntrySchema = z.object({
  startTimeMs: z.int(),
  rows: z.array(widgetRowSchema).max(MAX_ROW_COUNT),
  /** The reply of the "Check my watched trails" shortcut. */
  summary: z.string(),
});
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;

export const widgetSnapshotSchema = z.object({
  version: z.literal(WIDGET_SNAPSHOT_VERSION),
  /** In time order. Each entry is valid until the next starts; the last has no verdicts and no end. */
  entries: z.array(widgetEntrySchema).min(1),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** A `WatchSummary` satisfies this type. */
export interface WidgetWatch {
  network: Pick<Network, 'id' | 'name'>;
  muted: boolean;
  conditions: Conditions | null;
}

interface WatchStatus {
  network: WidgetWatch['network'];
  verdict: Verdict | null;
  verdictLabel: string;
  modelTimeText: string | null;
  rideableTimeText: string | null;
}

/** `nowMs`, then each full hour and each local midnight up to `endMs`. */
function listEntryTimes(watches: WidgetWatch[], nowMs: number, endMs: number): number[] {
  const times = new Set([nowMs]);
  for (let hourMs = floorToHour(nowMs) + HOUR_MS; hourMs <= endMs; hourMs += HOUR_MS) {
    times.add(hourMs);
  }
  // Newfoundland's midnight is not a full UTC hour.
  for (const modelTime of watches.flatMap(watch => watch.conditions?.modelTime ?? [])) {
    const elapsedDayMs = toWallClock(toLocalTime(endMs, modelTime)).getTime() % DAY_MS;
    for (let midnightMs = endMs - elapsedDayMs; midnightMs > nowMs; midnightMs -= DAY_MS) {
      times.add(midnightMs);
    }
  }
  return [...times].sort((a, b) => a - b);
}

function getWatchStatus(
  { network, conditions }: WidgetWatch,
  timeMs: number,
  endMs: number,
  clock: ClockFormat,
): WatchStatus {
  if (!conditions) {
    return {
      network,
      verdict: null,
      verdictLabel: NO_ESTIMATE_LABEL,
      modelTimeText: null,
      rideableTimeText: null,
    };
  }
  const { modelTime, nextRideableTime, forecastStartTime, forecastScores } = conditions;
  const forecastEndMs = Date.parse(forecastStartTime) + forecastScores.length * HOUR_MS;
  const isExpired = timeMs >= Math.min(forecastEndMs, endMs);
  const score = isExpired ? null : getScoreAt(conditions, timeMs);
  const noVerdictLabel = isExpired ? 'OUT OF DATE' : NO_ESTIMATE_LABEL;
  const verdict = score === null ? null : getVerdict(score);
  const isRideableLater =
    score !== null &&
    !isRideable(score) &&
    nextRideableTime !== null &&
    Date.parse(nextRideableTime) > timeMs;
  return {
    network,
    verdict,
    verdictLabel: verdict ? VERDICT_LABELS[verdict] : noVerdictLabel,
    modelTimeText: formatModelTime(modelTime, timeMs, clock),
    rideableTimeText: isRideableLater
      ? formatDayTime(nextRideableTime, toLocalTime(timeMs, nextRideableTime), clock)
      : null,
  };
}

function buildRow({ network, verdict, verdictLabel, modelTimeText }: WatchStatus) {
  return {
    name: network.name,
    url: `${APP_URL_PREFIX}networks/${network.id}`,
    verdict,
    verdictLabel,
    modelTimeLabel: modelTimeText ? `Model time ${modelTimeText}` : 'Tap to update',
  };
}

/** A model time that all `statuses` share is stated once, at the end. */
function formatSummary(statuses: WatchStatus[], watchCount: number): string {
  if (watchCount === 0) {
    return 'You are not watching any networks yet. Watch one in Treadcast to check it here.';
  }
  const modelTimeTexts = [...new Set(statuses.flatMap(status => status.modelTimeText ?? []))];
  const isModelTimeShared = modelTimeTexts.length === 1;
  const sentences = statuses.map(({ network, verdictLabel, modelTimeText, rideableTimeText }) => {
    const rideableClause = rideableTimeText ? `, rideable by ${rideableTimeText}` : '';
    const modelClause = modelTimeText && !isModelTimeShared ? `, model time ${modelTimeText}` : '';
    return `${network.name}: ${verdictLabel.toLowerCase()}${rideableClause}${modelClause}.`;
  });
  if (isModelTimeShared) {
    sentences.push(`Model time ${modelTimeTexts[0]}.`);
  }
  if (watchCount > statuses.length) {
    sentences.push(`See ${watchCount - statuses.length} more on the Watched tab.`);
  }
  return sentences.join(' ');
}

/**
 * Formats all that the widget and the shortcut display from `nowMs` on, so that native code only
 * selects an entry. Active watches come first; otherwise the order of `watches` is kept.
 */
export function buildWidgetSnapshot(
  watches: readonly WidgetWatch[],
  nowMs: number,
  clock: ClockFormat,
): WidgetSnapshot {
  const endMs = floorToHour(nowMs) + CONDITIONS_FORECAST_HOURS * HOUR_MS;
  const listedWatches = [
    ...watches.filter(({ muted }) => !muted),
    ...watches.filter(({ muted }) => muted),
  ].slice(0, MAX_SUMMARY_NETWORK_COUNT);

  const entries: WidgetEntry[] = [];
  for (const timeMs of listEntryTimes(listedWatches, nowMs, endMs)) {
    const statuses = listedWatches.map(watch => getWatchStatus(watch, timeMs, endMs, clock));
    const summary = formatSummary(statuses, watches.length);
    // `summary` contains every value of the rows, so an equal summary means an equal entry.
    if (summary !== entries[entries.length - 1]?.summary) {
      const rows = statuses.slice(0, MAX_ROW_COUNT).map(buildRow);
      entries.push({ startTimeMs: timeMs, rows, summary });
    }
  }
  return { version: WIDGET_SNAPSHOT_VERSION, entries };
}

/** The last entry that has started at `timeMs`, else the first. The native readers do the same. */
export function getWidgetEntryAt({ entries }: WidgetSnapshot, timeMs: number): WidgetEntry {
  return entries.reduce((current, entry) => (entry.startTimeMs <= timeMs ? entry : current));
}
