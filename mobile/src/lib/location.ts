import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@treadcast/common';
import { useServices } from '../services/ServicesContext';
import { useLocationStore } from '../stores/locationStore';

/** Two decimals are about 1 km. No finer position is stored or sent. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Null returns to the device's location. */
export function selectLocation(location: Coordinates | null): void {
  useLocationStore.setState({ selectedLocation: location && roundCoordinates(location) });
}

export interface SearchCenter {
  /** The selected location, else the device's last known location. */
  center: Coordinates | null;
  isSelected: boolean;
  deviceStatus: 'pending' | 'located' | 'denied' | 'unavailable';
  locateDevice(): Promise<unknown>;
}

/** The center of the Nearby and planner areas. The device is located again on each foreground. */
export function useSearchCenter(): SearchCenter {
  const { location } = useServices();
  const { selectedLocation, deviceLocation } = useLocationStore();
  const { data: deviceStatus = 'pending', refetch } = useQuery({
    queryKey: ['device-location'],
    async queryFn() {
      const position = await location.getPosition();
      if (position === 'unavailable') {
        return position;
      }
      const isDenied = position === 'denied';
      useLocationStore.setState({ deviceLocation: isDenied ? null : roundCoordinates(position) });
      return isDenied ? position : ('located' as const);
    },
  });
  return {
    center: selectedLocation ?? deviceLocation,
    isSelected: selectedLocation !== null,
    deviceStatus,
    locateDevice: refetch,
  };
}

/** Completes "Within 25 mi of". */
export function describeCenter({ isSelected, deviceStatus }: SearchCenter): string {
  if (isSelected) {
    return 'the spot you picked';
  }
  return deviceStatus === 'unavailable' ? 'your last known location' : 'you';
}
