import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { FlatList } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useWatchList } from '../../hooks/useWatchList';
import { useWatchesQuery } from '../../lib/watches';
import { useWatchStore } from '../../stores/watchStore';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RetryBanner } from '../common/RetryBanner';
import { useContentStyle } from '../common/ScrollContent';
import type { NetworkSelection } from '../network/NetworkSplitView';
import { PermissionNotice } from './PermissionNotice';
import { RoundupButton } from './RoundupButton';
import { WatchCard } from './WatchCard';

function WatchedEmptyState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      Icon={Bell}
      title="Watch a network to see it here."
      message="You’ll get an alert when it’s ready to ride."
    >
      <Button
        label="Find a network"
        onPress={() => navigation.navigate('Tabs', { screen: 'Nearby' })}
      />
    </EmptyState>
  );
}

export function WatchedList({ selection }: { selection: NetworkSelection }) {
  const { tw } = useTheme();
  const nowMs = useNow();
  const { watches } = useWatchList();
  const hasPendingEdits = useWatchStore(state => state.pendingEdits.length > 0);
  const query = useWatchesQuery();
  return (
    <FlatList
      data={watches}
      keyExtractor={watch => watch.networkId}
      renderItem={({ item }) => (
        <WatchCard watch={item} nowMs={nowMs} isOffline={query.isOffline} selection={selection} />
      )}
      initialNumToRender={5}
      contentContainerStyle={useContentStyle()}
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponentStyle={tw`gap-3`}
      ListHeaderComponent={
        <>
          <RoundupButton />
          <RetryBanner query={query} />
          {watches.length > 0 && <PermissionNotice />}
          {hasPendingEdits && query.isOffline && (
            <AppText variant="caption">
              Your changes are saved on this phone, and will sync when you’re back online.
            </AppText>
          )}
          {watches.some(watch => watch.muted) && (
            <AppText variant="caption">
              Without Pro, one watch sends alerts and the others are muted.
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={<WatchedEmptyState />}
    />
  );
}
