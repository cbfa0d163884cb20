import { useEffect, useState } from 'react';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ShortcutSummary } from '../components/watch/ShortcutSummary';
import { useIsOnline } from '../hooks/useIsOnline';
import { useWatchesQuery } from '../lib/watches';
import type { RootScreenProps } from '../navigation/types';

const REFRESH_TIMEOUT_MS = 10_000;

/** Opened by the "Check my watched trails" shortcut. */
export function WatchSummaryScreen({ navigation }: RootScreenProps<'WatchSummary'>) {
  const query = useWatchesQuery();
  const { refetch } = query;
  const isOnline = useIsOnline();
  const [refreshStatus, setRefreshStatus] = useState<'pending' | 'timedOut' | 'settled'>('pending');

  useEffect(() => {
    // A sync can consist of several requests, so their own timeouts don't bound it.
    const timer = setTimeout(() => setRefreshStatus('timedOut'), REFRESH_TIMEOUT_MS);
    void refetch().then(() => {
      clearTimeout(timer);
      setRefreshStatus('settled');
    });
    return () => clearTimeout(timer);
  }, [refetch]);

  const isOffline = query.isOffline || refreshStatus === 'timedOut';
  return (
    <Screen title="Your watched trails" onBack={navigation.goBack} testID="watch-summary-screen">
      {isOnline && refreshStatus === 'pending' ? (
        <LoadingState message="Checking your trails…" />
      ) : (
        <ShortcutSummary query={{ ...query, isOffline }} />
      )}
    </Screen>
  );
}
