import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@treadcast/common';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30_000;

// NetInfo's reachability check would request a third party's URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries run offline too: they read the cache, and their failure shows the retry banner.
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        refetchInterval: query => (query.state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
