import type { NetworkSummary } from '@treadcast/common';
import { FlatList, type FlatListProps } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { getCurrentVerdict } from '../../utils/currentConditions';
import { useContentStyle } from '../common/ScrollContent';
import { ConditionsSummary } from '../network/ConditionsSummary';
import { NetworkCard } from '../network/NetworkCard';
import type { NetworkSelection } from '../network/NetworkSplitView';

interface NetworkSummaryListProps extends Omit<FlatListProps<NetworkSummary>, 'renderItem'> {
  isOffline: boolean;
  selection: NetworkSelection;
}

export function NetworkSummaryList({
  isOffline,
  selection,
  ...listProps
}: NetworkSummaryListProps) {
  const nowMs = useNow();

  function renderNetwork({ item: network }: { item: NetworkSummary }) {
    const { id, conditions, distanceKm } = network;
    return (
      <NetworkCard
        network={network}
        verdict={getCurrentVerdict(conditions, nowMs)}
        isSelected={id === selection.selectedNetworkId}
        onPress={() => selection.openNetwork({ networkId: id, distanceKm })}
      >
        {conditions && (
          <ConditionsSummary conditions={conditions} nowMs={nowMs} isOffline={isOffline} />
        )}
      </NetworkCard>
    );
  }

  return (
    <FlatList
      renderItem={renderNetwork}
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      {...listProps}
    />
  );
}
