import { View } from 'react-native';
import type { ApiQuery } from '../../lib/useApiQuery';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { RetryBanner } from '../common/RetryBanner';

interface ListNoticesProps {
  query: ApiQuery<unknown>;
  hasCachedNetworks: boolean;
}

/** The retry banner, and a note that the list below comes from the cache. */
export function ListNotices({ query, hasCachedNetworks }: ListNoticesProps) {
  const { tw } = useTheme();
  if (!query.error && !hasCachedNetworks) {
    return null;
  }
  return (
    <View style={tw`gap-3`}>
      <RetryBanner query={query} />
      {hasCachedNetworks && (
        <AppText variant="caption">Showing the networks saved on this phone.</AppText>
      )}
    </View>
  );
}
