import { useMemo } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReading } from '../../lib/readings';
import type { NetworkDetailParams } from '../../navigation/types';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { formatNetworkLocation } from '../../utils/formatNetwork';
import { buildTimeline } from '../../utils/timeline';
import { RetryBanner } from '../common/RetryBanner';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { WatchButton } from '../watch/WatchButton';
import { DetailEmptyState, isUnknownNetworkError } from './DetailEmptyState';
import { DetailFooter } from './DetailFooter';
import { ReadingContent } from './ReadingContent';

interface NetworkDetailProps extends NetworkDetailParams {
  onBack?(): void;
}

export function NetworkDetail({ networkId, time, distanceKm = null, onBack }: NetworkDetailProps) {
  const { tw } = useTheme();
  const query = useReading(networkId);
  const { data: reading, isOffline } = query;
  const units = useSettingsStore(settings => settings.units);
  const refreshControl = useRefreshControl(query.refetch);
  const timeline = useMemo(() => buildTimeline(reading?.hourlyPoints ?? []), [reading]);
  const isUnknownNetwork = isUnknownNetworkError(query.error);
  // With large text, the button would leave the title no room in the header.
  const isLargeText = useIsLargeText();
  const watchButton = reading && <WatchButton reading={reading} />;
  return (
    <Screen
      title={reading?.network.name ?? 'Trail network'}
      subtitle={reading && formatNetworkLocation({ ...reading.network, distanceKm }, units)}
      onBack={onBack}
      headerAction={!isLargeText && watchButton}
      testID="network-detail"
    >
      <ScrollContent refreshControl={refreshControl}>
        {isLargeText && <View style={tw`items-start`}>{watchButton}</View>}
        {!isUnknownNetwork && <RetryBanner query={query} />}
        {reading && timeline && !isUnknownNetwork ? (
          <ReadingContent reading={reading} timeline={timeline} time={time} isOffline={isOffline} />
        ) : (
          <DetailEmptyState query={query} />
        )}
        {reading && <DetailFooter network={reading.network} />}
      </ScrollContent>
    </Screen>
  );
}
