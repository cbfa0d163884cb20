import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../styles/theme';

/** A `refreshControl` whose spinner shows only for a pull, and not for a background refetch. */
export function useRefreshControl(refetch: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
