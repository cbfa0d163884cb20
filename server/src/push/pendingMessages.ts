import type { PushMessage } from '@treadcast/common';
import { isAlertTrue, listEnabledAlertTypes } from '../alerts/alertRules.ts';
import { loadOutlooks } from '../alerts/outlook.ts';
import type { Installation } from '../db/installations.ts';
import { findMessagesAfter, type StoredMessage } from '../db/outbox.ts';
import type { Queryable } from '../db/pool.ts';
import { loadWatchList } from '../watches/watchList.ts';

/** The messages after `afterId`, without the alerts that are no longer true or no longer enabled. */
export async function loadPendingMessages(
  database: Queryable,
  installation: Installation,
  afterId: number,
  nowMs: number,
): Promise<PushMessage[]> {
  const messages = await findMessagesAfter(database, installation.hash, afterId, nowMs);
  if (messages.length === 0) {
    return [];
  }
  const networkIds = messages.flatMap(message => message.networkId ?? []);
  const outlooks = await loadOutlooks(database, networkIds, nowMs);
  const { watches } = await loadWatchList(database, installation, nowMs);

  function isDeliverable({ type, networkId }: StoredMessage): boolean {
    if (type === 'roundup' || networkId === null) {
      return true;
    }
    const outlook = outlooks.get(networkId);
    const watch = watches.find(candidate => candidate.networkId === networkId);
    if (!outlook || !watch) {
      return false;
    }
    return isAlertTrue(type, outlook) && listEnabledAlertTypes(watch, installation).includes(type);
  }

  return messages
    .filter(isDeliverable)
    .map(({ id, type, title, body, url }) => ({ id, type, title, body, url }));
}
