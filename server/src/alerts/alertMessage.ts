import {
  APP_URL_PREFIX,
  DAY_MS,
  floorToHour,
  formatClockTime,
  formatPrecipitation,
  formatWeekday,
  getLocalDate,
  VERDICT_LABELS,
  type AlertType,
  type InstallationSettings,
} from '@treadcast/common';
import type { MessageContent } from '../push/pushSender.ts';
import { formatZonedTime } from '../time/zonedTime.ts';
import { ALERT_RULES } from './alertRules.ts';
import type { Outlook } from './outlook.ts';

const MAX_MESSAGE_AGE_MS = 2 * DAY_MS;

type Formats = Pick<InstallationSettings, 'units' | 'clock'>;
type AlertText = Pick<MessageContent, 'title' | 'body' | 'expiresAtMs'>;

/** "Sat 2 PM" and never "today", because a message can be read on a later day. */
function formatWeekdayTime(timeMs: number, { network }: Outlook, { clock }: Formats): string {
  const time = formatZonedTime(timeMs, network.timeZone);
  return `${formatWeekday(getLocalDate(time))} ${formatClockTime(time, clock)}`;
}

function buildVerdictText(type: 'ready' | 'prime', outlook: Outlook, formats: Formats): AlertText {
  const { network, observedAtMs, verdict } = outlook;
  const endMs = outlook.verdictEndsMs[ALERT_RULES[type].minVerdict];
  const startTime = formatWeekdayTime(floorToHour(observedAtMs), outlook, formats);
  const sentences = [`Estimated ${VERDICT_LABELS[verdict]} as of ${startTime}.`];
  if (outlook.isFrozen) {
    sentences.push('The ground is frozen.');
  }
  if (endMs !== null) {
    const endTime = formatWeekdayTime(endMs, outlook, formats);
    sentences.push(`Should stay ${type === 'prime' ? 'PRIME' : 'rideable'} until ${endTime}.`);
  }
  return {
    title: `${network.name} is ${type === 'prime' ? 'PRIME' : 'ready to ride'}`,
    body: sentences.join(' '),
    expiresAtMs: Math.min(endMs ?? Infinity, observedAtMs + MAX_MESSAGE_AGE_MS),
  };
}

function buildRainText(outlook: Outlook, formats: Formats): AlertText {
  const { totalMm, startMs, endMs, thresholdTimeMs, isSnow, hasStarted } = outlook.rain!;
  // The total of snow is its water content, which would be misread as a depth.
  const subject = isSnow ? 'Snow' : `${formatPrecipitation(totalMm, formats.units)} of rain`;
  const status = hasStarted ? 'has started at' : 'is coming to';
  const startTime = formatWeekdayTime(startMs, outlook, formats);
  const endTime = formatWeekdayTime(endMs, outlook, formats);
  return {
    title: `${isSnow ? 'Snow' : 'Rain'} ${status} ${outlook.network.name}`,
    body: `${subject} is forecast between ${startTime} and ${endTime}.`,
    expiresAtMs: thresholdTimeMs,
  };
}

/** `isAlertTrue(type, outlook)` must hold. */
export function buildAlertMessage(
  type: AlertType,
  outlook: Outlook,
  formats: Formats,
): MessageContent {
  const networkId = outlook.network.id;
  return {
    type,
    networkId,
    url: `${APP_URL_PREFIX}networks/${networkId}`,
    ...(type === 'rain'
      ? buildRainText(outlook, formats)
      : buildVerdictText(type, outlook, formats)),
  };
}
