import {
  APP_URL_PREFIX,
  formatClockTime,
  VERDICT_LABELS,
  type ClockFormat,
  type LocalTime,
  type PlannedNetwork,
} from '@treadcast/common';
import { getRoundupEndMs } from '../planner/roundupDates.ts';
import type { MessageContent } from '../push/pushSender.ts';

function buildBody(rankedNetworks: PlannedNetwork[], clock: ClockFormat): string {
  const [best, ...others] = rankedNetworks.filter(network => network.bestWindow);
  if (!best?.bestWindow) {
    return 'No good window is expected on your trails this Saturday.';
  }
  const { verdict, startTime, endTime } = best.bestWindow;
  const hours = `${formatClockTime(startTime, clock)} to ${formatClockTime(endTime, clock)}`;
  const bestText = `Best bet: ${best.name}, ${VERDICT_LABELS[verdict]} from ${hours}.`;
  if (others.length === 0) {
    return bestText;
  }
  return `${bestText} ${others.length} more ${others.length === 1 ? 'looks' : 'look'} rideable.`;
}

/** `localNow` is in the installation's time zone. */
export function buildRoundupMessage(
  rankedNetworks: PlannedNetwork[],
  localNow: LocalTime,
  clock: ClockFormat,
): MessageContent {
  return {
    type: 'roundup',
    networkId: null,
    url: `${APP_URL_PREFIX}roundup`,
    title: 'Saturday roundup',
    body: buildBody(rankedNetworks, clock),
    expiresAtMs: getRoundupEndMs(localNow),
  };
}
