import type { NetworkSummary } from '@treadcast/common';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { selectLocation, type SearchCenter } from '../../lib/location';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../styles/theme';
import { getCurrentVerdict } from '../../utils/currentConditions';
import { fitMapRegion } from '../../utils/mapRegion';

interface NearbyMapProps {
  networks: NetworkSummary[];
  searchCenter: SearchCenter;
  onNetworkPress(networkId: string): void;
}

export function NearbyMap({ networks, searchCenter, onNetworkPress }: NearbyMapProps) {
  const { tw, isDark } = useTheme();
  const { NetworkMap } = useServices();
  const nowMs = useNow();
  const { center, isSelected } = searchCenter;
  if (!NetworkMap) {
    return null;
  }
  return (
    <View style={tw`h-52 overflow-hidden rounded-2xl border border-outline`} testID="nearby-map">
      <NetworkMap
        // Android reads the color scheme only when it creates the map.
        key={String(isDark)}
        region={fitMapRegion(center ? [center, ...networks] : [])}
        markers={networks.map(network => ({
          network,
          verdict: getCurrentVerdict(network.conditions, nowMs),
        }))}
        selectedLocation={isSelected ? center : null}
        onMarkerPress={onNetworkPress}
        onLocationSelect={selectLocation}
      />
    </View>
  );
}
