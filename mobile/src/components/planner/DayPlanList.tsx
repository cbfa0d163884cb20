import { useNavigation } from '@react-navigation/native';
import type { DayPlan, LocalTime, PlannedNetwork } from '@treadcast/common';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ApiQuery } from '../../lib/useApiQuery';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { formatFreshness } from '../../utils/formatNetwork';
import { formatBestWindow, getPlannedTime } from '../../utils/planner';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { RetryBanner } from '../common/RetryBanner';
import { useContentStyle } from '../common/ScrollContent';
import { NetworkCard } from '../network/NetworkCard';

interface DayPlanListProps {
  query: ApiQuery<DayPlan | null>;
  carriedTime?: LocalTime | null;
  header: ReactNode;
  /** Shown when the query succeeded with no network. */
  emptyState: ReactElement;
}

/** Ranked networks with their best windows, in two columns in a wide window. */
export function DayPlanList({ query, carriedTime = null, header, emptyState }: DayPlanListProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const clock = useSettingsStore(settings => settings.clock);
  const nowMs = useNow();
  const isWide = useIsWideLayout();
  const { data: plan, isOffline } = query;
  const columnCount = isWide ? 2 : 1;

  function openNetwork(network: PlannedNetwork) {
    navigation.navigate('NetworkDetail', {
      networkId: network.id,
      time: plan ? getPlannedTime(network, plan.date, carriedTime) : undefined,
    });
  }

  function renderNetwork({ item: network }: { item: PlannedNetwork }) {
    return (
      <View style={tw.style(isWide && 'w-1/2 px-1.5')}>
        <NetworkCard
          network={network}
          verdict={network.dayVerdict}
          onPress={() => openNetwork(network)}
          style={tw`grow`}
          testID={`planned-${network.id}`}
        >
          <View>
            <AppText variant="strong">{formatBestWindow(network.bestWindow, clock)}</AppText>
            {network.conditions && (
              <AppText variant="caption">
                {formatFreshness(network.conditions.modelTime, { nowMs, clock, isOffline })}
              </AppText>
            )}
          </View>
        </NetworkCard>
      </View>
    );
  }

  function renderEmptyState() {
    if (plan !== undefined) {
      return emptyState;
    }
    return query.error ? (
      <EmptyState
        Icon={WifiOff}
        title="Couldn’t rank the networks"
        message="Check your connection, then retry."
      />
    ) : (
      <LoadingState message="Ranking the networks…" />
    );
  }

  return (
    <FlatList
      // FlatList can't change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={isWide ? tw`-mx-1.5` : undefined}
      data={plan?.networks}
      renderItem={renderNetwork}
      contentContainerStyle={useContentStyle()}
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponentStyle={tw`gap-3`}
      ListHeaderComponent={
        <>
          {header}
          <RetryBanner query={query} />
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
