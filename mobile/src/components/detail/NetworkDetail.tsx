import { findPointAt } from '@treadcast/common';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useReading } from '../../lib/readings';
import type { NetworkDetailParams } from '../../navigation/types';
import { useSettingsStore } from '../../stores/settingsStore';
import { formatFreshness, formatNetworkLocation } from '../../utils/formatNetwork';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RetryBanner } from '../common/RetryBanner';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { VerdictBadge } from '../network/VerdictBadge';

interface NetworkDetailProps extends NetworkDetailParams {
  onBack?(): void;
}

export function NetworkDetail({ networkId, distanceKm = null, onBack }: NetworkDetailProps) {
  const query = useReading(networkId);
  const { data: reading, isOffline } = query;
  const { units, clock } = useSettingsStore();
  const nowMs = useNow();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <Screen
      title={reading?.network.name ?? 'Trail network'}
      subtitle={reading && formatNetworkLocation({ ...reading.network, distanceKm }, units)}
      onBack={onBack}
      testID="network-detail"
    >
      <ScrollContent refreshControl={refreshControl}>
        <RetryBanner query={query} />
        {reading?.modelTime && (
          <Card>
            <VerdictBadge
              size="large"
              verdict={findPointAt(reading.hourlyPoints, nowMs)?.verdict ?? null}
            />
            <AppText variant="caption">
              {formatFreshness(reading.modelTime, { nowMs, clock, isOffline })}
            </AppText>
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
