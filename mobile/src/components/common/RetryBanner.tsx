import { View } from 'react-native';
import type { ApiQuery } from '../../lib/useApiQuery';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Renders nothing unless the last fetch of `query` failed. */
export function RetryBanner({ query }: { query: Omit<ApiQuery<unknown>, 'data'> }) {
  const { tw } = useTheme();
  if (!query.error) {
    return null;
  }
  return (
    <View
      role="alert"
      style={tw`flex-row items-center gap-4 rounded-2xl bg-warning px-4 py-1`}
      testID="retry-banner"
    >
      <AppText style={tw`flex-1`}>
        {query.isOffline ? 'Can’t reach Treadcast.' : 'Couldn’t update just now.'}
      </AppText>
      <Button
        variant="text"
        label="Retry"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </View>
  );
}
