import type { PlannedNetwork } from '@treadcast/common';
import { isWeatherCurrent } from '../alerts/alertRules.ts';
import { buildRoundupMessage } from '../alerts/roundupMessage.ts';
import { findRoundupTimeZones, lockRoundupRecipients, saveRoundupDate } from '../db/recipients.ts';
import { DayPlanner } from '../planner/DayPlanner.ts';
import { getRoundupDate, isRoundupDue } from '../planner/roundupDates.ts';
import { loadRoundupRows } from '../planner/roundupRows.ts';
import type { OutgoingMessage } from '../push/pushSender.ts';
import { formatZonedTime } from '../time/zonedTime.ts';
import { sendInBatches, type SenderDependencies } from './sendInBatches.ts';

function hasCurrentWeather({ conditions }: PlannedNetwork, nowMs: number): boolean {
  return conditions !== null && isWeatherCurrent(Date.parse(conditions.modelTime), nowMs);
}

async function sendZoneRoundups(
  dependencies: SenderDependencies,
  timeZone: string,
  signal?: AbortSignal,
): Promise<number> {
  const nowMs = dependencies.clock.now();
  const localNow = formatZonedTime(nowMs, timeZone);
  if (!isRoundupDue(localNow)) {
    return 0;
  }
  const date = getRoundupDate(localNow);
  const planner = new DayPlanner();

  return sendInBatches(dependencies, {
    signal,
    lockRecipients: (transaction, afterHash) =>
      lockRoundupRecipients(transaction, afterHash, { timeZone, date, nowMs }),
    async claimMessages(transaction, recipients) {
      const messages: OutgoingMessage[] = [];
      for (const installation of recipients) {
        const rows = await loadRoundupRows(transaction, installation, nowMs);
        const roundup = await planner.rankNetworks(transaction, rows, date, nowMs);
        const networks = roundup.networks.filter(network => hasCurrentWeather(network, nowMs));
        // With nothing to report, the roundup stays due and a later run tries again.
        if (networks.length > 0) {
          const content = buildRoundupMessage(networks, localNow, installation.clock);
          messages.push({ installationHash: installation.hash, ...content });
        }
      }
      const hashes = messages.map(message => message.installationHash);
      await saveRoundupDate(transaction, hashes, date);
      return messages;
    },
  });
}

/** Sends each roundup that is due and unsent, and returns their number. */
export async function sendRoundups(
  dependencies: SenderDependencies,
  signal?: AbortSignal,
): Promise<number> {
  let sentCount = 0;
  for (const timeZone of await findRoundupTimeZones(dependencies.pool)) {
    sentCount += await sendZoneRoundups(dependencies, timeZone, signal);
  }
  return sentCount;
}
