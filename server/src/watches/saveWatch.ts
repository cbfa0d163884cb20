import { WATCH_LIMITS, type WatchSummary, type WatchUpdate } from '@treadcast/common';
import type pg from 'pg';
import { saveInitialVerdict } from '../db/alertStates.ts';
import { lockInstallation, saveWatchSelection } from '../db/installations.ts';
import { findWatchedNetworkIds, upsertWatch, type WatchKey } from '../db/watches.ts';
import { HttpError } from '../httpError.ts';
import { loadWatchList } from './watchList.ts';

/** Creates or updates a watch. The installation's row lock makes the limit check atomic. */
export async function saveWatch(
  transaction: pg.PoolClient,
  key: WatchKey,
  update: WatchUpdate,
  nowMs: number,
): Promise<WatchSummary> {
  const { installationHash, networkId } = key;
  const installation = await lockInstallation(transaction, installationHash, nowMs);
  const { tier } = installation;
  const watchedIds = await findWatchedNetworkIds(transaction, installationHash);
  const isNew = !watchedIds.includes(networkId);

  const networkExists = await upsertWatch(transaction, key, update, nowMs);
  if (!networkExists) {
    throw new HttpError(404, 'NETWORK_NOT_FOUND', 'networkId: no network has this id');
  }
  if (isNew && watchedIds.length >= WATCH_LIMITS[tier]) {
    const message = `The watch limit of the ${tier} tier is ${WATCH_LIMITS[tier]}`;
    throw new HttpError(403, 'WATCH_LIMIT_REACHED', message);
  }
  if (tier === 'free' && update.muted === false) {
    await saveWatchSelection(transaction, installationHash, networkId);
    installation.selectedNetworkId = networkId;
  }

  const { watches } = await loadWatchList(transaction, installation, nowMs);
  const savedWatch = watches.find(watch => watch.networkId === networkId)!;
  if (isNew) {
    await saveInitialVerdict(transaction, key, savedWatch.conditions?.verdict ?? null, nowMs);
  }
  return savedWatch;
}
