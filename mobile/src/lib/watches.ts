import {
  alertFlagsSchema,
  watchListSchema,
  watchSummarySchema,
  type WatchList,
} from '@treadcast/common';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { useWatchStore } from '../stores/watchStore';
import { serializeTask } from '../utils/serializeTask';
import { applyWatchEdit, describeRejectedEdit, type WatchEdit } from '../utils/watchEdits';
import { callApi, emptyBodySchema, getRejectionCode } from './api';
import { useApiQuery, type ApiQuery } from './useApiQuery';
import { cacheWatchedReadings } from './watchedReadings';

function sendEdit(services: Services, { type, watch }: WatchEdit): Promise<unknown> {
  const resource = { route: '/watches/:id', id: watch.networkId };
  if (type === 'remove') {
    return callApi(services, { ...resource, method: 'DELETE', responseSchema: emptyBodySchema });
  }
  return callApi(services, {
    ...resource,
    method: 'PUT',
    body: { ...alertFlagsSchema.parse(watch), ...(type === 'select' && { muted: false }) },
    responseSchema: watchSummarySchema,
  });
}

/** Confirms or rolls back `edit`. Without an answer from the API, it throws and `edit` stays queued. */
async function settleEdit(services: Services, edit: WatchEdit): Promise<void> {
  let rejectionCode: string | null = null;
  try {
    await sendEdit(services, edit);
  } catch (error) {
    rejectionCode = getRejectionCode(error);
    if (rejectionCode === null) {
      throw error;
    }
  }
  const state = useWatchStore.getState();
  const pendingEdits = state.pendingEdits.filter(pendingEdit => pendingEdit !== edit);
  useWatchStore.setState(
    rejectionCode === null
      ? { pendingEdits, ...applyWatchEdit(state, edit) }
      : { pendingEdits, rejectionMessage: describeRejectedEdit(edit, rejectionCode) },
  );
}

/** Sends the pending edits in order, then stores the server's list. */
export const syncWatches = serializeTask(async (services: Services) => {
  let list: WatchList;
  do {
    for (const edit of useWatchStore.getState().pendingEdits) {
      await settleEdit(services, edit);
    }
    list = await callApi(services, {
      method: 'GET',
      route: '/watches',
      responseSchema: watchListSchema,
    });
    useWatchStore.setState(list);
  } while (useWatchStore.getState().pendingEdits.length > 0);
  return list;
});

/** The status of `syncWatches`. Display the watches of `useWatchList`, which include pending edits. */
export function useWatchesQuery(): ApiQuery<WatchList> {
  const services = useServices();
  return useApiQuery({
    queryKey: ['watches'],
    async fetchData() {
      const list = await syncWatches(services);
      void cacheWatchedReadings(services);
      return list;
    },
  });
}
