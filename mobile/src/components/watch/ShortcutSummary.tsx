import { useNavigation } from '@react-navigation/native';
import { buildWidgetSnapshot, getWidgetEntryAt } from '@treadcast/common';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWatchList } from '../../hooks/useWatchList';
import type { ApiQuery } from '../../lib/useApiQuery';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RetryBanner } from '../common/RetryBanner';
import { NetworkSummaryList } from '../nearby/NetworkSummaryList';

/** The text that the iOS shortcut speaks, above a row for each watched network. */
export function ShortcutSummary({ query }: { query: ApiQuery<unknown> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { watches } = useWatchList();
  const nowMs = useNow();
  const clock = useSettingsStore(settings => settings.clock);
  const { summary } = useMemo(
    () => getWidgetEntryAt(buildWidgetSnapshot(watches, nowMs, clock), nowMs),
    [watches, nowMs, clock],
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  return (
    <NetworkSummaryList
      data={watches.map(({ network, conditions }) => ({
        ...network,
        conditions,
        distanceKm: null,
      }))}
      isOffline={query.isOffline}
      selection={{
        selectedNetworkId: undefined,
        openNetwork: params => navigation.navigate('NetworkDetail', params),
      }}
      ListHeaderComponentStyle={tw`gap-3`}
      ListHeaderComponent={
        <>
          <RetryBanner query={query} />
          <Card style={tw`bg-selected`}>
            <AppText testID="watch-summary">{summary}</AppText>
          </Card>
        </>
      }
    />
  );
}
