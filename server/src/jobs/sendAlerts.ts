import { findActiveWatches } from '@treadcast/common';
import { buildAlertMessage } from '../alerts/alertMessage.ts';
import { evaluateAlerts, listEnabledAlertTypes } from '../alerts/alertRules.ts';
import { loadOutlooks, type Outlook } from '../alerts/outlook.ts';
import { findWatchStates, saveAlertStates, type WatchState } from '../db/alertStates.ts';
import type { Installation } from '../db/installations.ts';
import { findAllWatchedNetworkIds, lockAlertRecipients } from '../db/recipients.ts';
import { sendInBatches, type SenderDependencies } from './sendInBatches.ts';

/** Returns the next state and the messages of each watch whose state changes. */
function evaluateWatches(
  installation: Installation,
  watches: WatchState[],
  outlooks: Map<string, Outlook>,
) {
  const { hash: installationHash, selectedNetworkId, tier } = installation;
  const activeWatches = new Set(findActiveWatches({ watches, selectedNetworkId }, tier));
  return watches.flatMap(watch => {
    const muted = !activeWatches.has(watch);
    const enabledTypes = listEnabledAlertTypes({ ...watch, muted }, installation);
    const outlook = outlooks.get(watch.networkId);
    const evaluation = outlook && evaluateAlerts(watch, outlook, enabledTypes);
    if (!evaluation) {
      return [];
    }
    return {
      state: { installationHash, networkId: watch.networkId, ...evaluation.nextState },
      messages: evaluation.dueTypes.map(type => ({
        installationHash,
        ...buildAlertMessage(type, outlook, installation),
      })),
    };
  });
}

/** Evaluates every watch once, and returns the number of alerts that were sent. */
export async function sendAlerts(
  dependencies: SenderDependencies,
  signal?: AbortSignal,
): Promise<number> {
  const { pool, clock } = dependencies;
  const networkIds = await findAllWatchedNetworkIds(pool);
  const nowMs = clock.now();
  const outlooks = await loadOutlooks(pool, networkIds, nowMs);

  return sendInBatches(dependencies, {
    signal,
    lockRecipients: (transaction, afterHash) => lockAlertRecipients(transaction, afterHash, nowMs),
    async claimMessages(transaction, recipients) {
      const hashes = recipients.map(installation => installation.hash);
      const watchLists = await findWatchStates(transaction, hashes);
      const changes = recipients.flatMap((installation, index) =>
        evaluateWatches(installation, watchLists[index]!, outlooks),
      );
      const states = changes.map(change => change.state);
      await saveAlertStates(transaction, states);
      return changes.flatMap(change => change.messages);
    },
  });
}
