import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useTier } from '../../hooks/useTier';
import { useEntitlementQuery } from '../../lib/entitlement';
import { useInstallationSync } from '../../lib/installation';
import { useMessagePolling } from '../../lib/messages';
import { useWatchesQuery } from '../../lib/watches';
import { useWidgetSync } from '../../lib/widget';
import { showToast } from '../../stores/toastStore';
import { useWatchStore } from '../../stores/watchStore';

function useWatchSync(): void {
  const { refetch } = useWatchesQuery();
  const latestEdit = useWatchStore(state => state.pendingEdits.at(-1));
  useEffect(() => {
    if (latestEdit) {
      void refetch();
    }
  }, [latestEdit, refetch]);
}

function useRejectionToast(): void {
  const message = useWatchStore(state => state.rejectionMessage);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (message !== null && isForeground) {
      showToast(message);
      useWatchStore.setState({ rejectionMessage: null });
    }
  }, [message, isForeground]);
}

/** Most responses depend on the tier. At an expiry, this also checks for a renewal. */
function useRefetchOnTierChange(): void {
  const queryClient = useQueryClient();
  const tier = useTier();
  const previousTier = useRef(tier);
  useEffect(() => {
    if (tier !== previousTier.current) {
      previousTier.current = tier;
      void queryClient.invalidateQueries();
    }
  }, [queryClient, tier]);
}

/** Keeps the stores, the server and the widget consistent while the app is open. */
export function ForegroundSync() {
  useEntitlementQuery();
  useRefetchOnTierChange();
  useWatchSync();
  useRejectionToast();
  useInstallationSync();
  useMessagePolling();
  useWidgetSync();
  return null;
}
