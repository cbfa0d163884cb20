import { convertRadiusToKm, getDistanceUnit } from '@treadcast/common';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { describeCenter, useSearchCenter } from '../../lib/location';
import { useCachedNetworks, useNearbyNetworks } from '../../lib/networks';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTheme } from '../../styles/theme';
import { mergeNetworkLists } from '../../utils/networkLists';
import { AppText } from '../common/AppText';
import type { NetworkSelection } from '../network/NetworkSplitView';
import { DeviceLocationButton } from './DeviceLocationButton';
import { ListNotices } from './ListNotices';
import { NearbyEmptyState } from './NearbyEmptyState';
import { NearbyMap } from './NearbyMap';
import { NetworkSummaryList } from './NetworkSummaryList';

export function NearbyList({ selection }: { selection: NetworkSelection }) {
  const { tw } = useTheme();
  const { radius, units } = useSettingsStore();
  const searchCenter = useSearchCenter();
  const query = useNearbyNetworks(searchCenter.center, convertRadiusToKm(radius, units));
  const cachedNetworks = useCachedNetworks(query.isOffline);
  const refreshControl = useRefreshControl(() =>
    Promise.all([searchCenter.locateDevice(), query.refetch()]),
  );
  const networks = query.data?.networks ?? [];
  const area = `${radius} ${getDistanceUnit(units)} of ${describeCenter(searchCenter)}`;

  return (
    <NetworkSummaryList
      data={mergeNetworkLists(networks, cachedNetworks)}
      isOffline={query.isOffline}
      selection={selection}
      refreshControl={refreshControl}
      // On Android, clipping would detach the map and restart it.
      removeClippedSubviews={false}
      ListHeaderComponentStyle={tw`gap-3`}
      ListHeaderComponent={
        <>
          <NearbyMap
            networks={networks}
            searchCenter={searchCenter}
            onNetworkPress={networkId => selection.openNetwork({ networkId })}
          />
          {searchCenter.isSelected && <DeviceLocationButton searchCenter={searchCenter} />}
          <ListNotices query={query} hasCachedNetworks={cachedNetworks.length > 0} />
          {networks.length > 0 && !query.isOffline && (
            <AppText variant="caption">
              {query.data?.isOutsideRadius
                ? `Nothing within ${area}. These are the closest.`
                : `Within ${area}`}
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={<NearbyEmptyState query={query} searchCenter={searchCenter} />}
    />
  );
}
