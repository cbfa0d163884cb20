import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Linking } from 'react-native';
import { selectLocation, type SearchCenter } from '../../lib/location';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';

/** Requests the location permission. After a refusal, only the system's settings can grant it. */
export function DeviceLocationButton({ searchCenter }: { searchCenter: SearchCenter }) {
  const { location } = useServices();
  const request = useMutation({
    async mutationFn() {
      const isGranted = await location.requestPermission();
      if (isGranted) {
        await searchCenter.locateDevice();
        selectLocation(null);
      }
      return isGranted;
    },
  });

  if (request.data === false && searchCenter.deviceStatus !== 'located') {
    return (
      <Button
        variant="outline"
        label="Allow location in Settings"
        onPress={() => Linking.openSettings()}
      />
    );
  }
  return (
    <Button
      variant="outline"
      label="Use my location"
      Icon={LocateFixed}
      isLoading={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
