import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { SearchCenter } from '../../lib/location';
import type { ApiQuery } from '../../lib/useApiQuery';
import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { DeviceLocationButton } from './DeviceLocationButton';

interface NearbyEmptyStateProps {
  query: ApiQuery<unknown>;
  searchCenter: SearchCenter;
}

export function NearbyEmptyState({ query, searchCenter }: NearbyEmptyStateProps) {
  const { NetworkMap } = useServices();
  const { center, deviceStatus } = searchCenter;

  if (!center && deviceStatus === 'pending') {
    return <LoadingState message="Finding your location…" />;
  }
  if (!center) {
    const cause = deviceStatus === 'denied' ? 'Location is off.' : 'Couldn’t find your location.';
    const mapOption = NetworkMap ? ', or pick a spot on the map' : '';
    return (
      <EmptyState
        Icon={MapPinOff}
        title="Where do you ride?"
        message={`${cause} Search for a network or town${mapOption}.`}
      >
        <DeviceLocationButton searchCenter={searchCenter} />
      </EmptyState>
    );
  }
  if (query.error) {
    return (
      <EmptyState
        Icon={WifiOff}
        title="Couldn’t load networks"
        message="Check your connection, then retry. Networks you open are saved for when there’s no signal."
      />
    );
  }
  return query.data ? (
    <EmptyState Icon={SearchX} title="No networks found." />
  ) : (
    <LoadingState message="Checking the trails…" />
  );
}
