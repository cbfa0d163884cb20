import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { hydrateStores } from '../../stores/hydrateStores';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Renders `children` once the persisted stores are loaded. */
export function HydrationGate({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  const { mutate: startHydration, status } = useMutation({
    mutationFn: hydrateStores,
    onError: error => crashReporter.recordError(error),
  });
  useEffect(() => startHydration(), [startHydration]);

  if (status === 'error') {
    return (
      <Screen title="Treadcast">
        <EmptyState
          Icon={TriangleAlert}
          title="Couldn’t open your saved data"
          message="Nothing was deleted. Check that your phone has free storage, then try again."
        >
          <Button label="Try again" onPress={() => startHydration()} />
        </EmptyState>
      </Screen>
    );
  }
  return status === 'success' ? children : null;
}
