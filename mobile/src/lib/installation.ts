import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { convertRadiusToKm, type InstallationSettings } from '@treadcast/common';
import { useEffect } from 'react';
import { useTier } from '../hooks/useTier';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { getTier, useEntitlementStore } from '../stores/entitlementStore';
import { useLocationStore } from '../stores/locationStore';
import { useSettingsStore } from '../stores/settingsStore';
import { serializeTask } from '../utils/serializeTask';
import { callApi, emptyBodySchema } from './api';

const INSTALLATION_QUERY_KEY = ['installation'];

/** The hash of the last body that the server confirmed since launch. */
const confirmedHashes = new WeakMap<Services, string>();

/** The server stores this location, so it is coarse, and sent only while the roundup needs it. */
function getRoundupArea(nowMs: number): InstallationSettings['roundupArea'] {
  const { roundupEnabled, radius, units } = useSettingsStore.getState();
  const { selectedLocation, deviceLocation } = useLocationStore.getState();
  const center = selectedLocation ?? deviceLocation;
  if (!center || !roundupEnabled || getTier(useEntitlementStore.getState(), nowMs) !== 'pro') {
    return null;
  }
  return {
    lat: Number(center.lat.toFixed(1)),
    lon: Number(center.lon.toFixed(1)),
    radius: convertRadiusToKm(radius, units),
  };
}

/** Sends the settings that the server's messages depend on, unless it already has them. */
export const syncInstallation = serializeTask(async (services: Services) => {
  const pushToken = await services.push.register();
  const { units, clock, enabledAlerts, roundupEnabled } = useSettingsStore.getState();
  const body: InstallationSettings = {
    pushToken,
    timeZone: services.locale.getTimeZone(),
    units,
    clock,
    enabledAlerts,
    roundupEnabled,
    roundupArea: getRoundupArea(services.clock.now()),
  };
  const bodyHash = hashKey([body]);
  if (confirmedHashes.get(services) !== bodyHash) {
    // A request can be applied even though its response is lost.
    confirmedHashes.delete(services);
    await callApi(services, {
      method: 'PUT',
      route: '/installation',
      body,
      responseSchema: emptyBodySchema,
    });
    confirmedHashes.set(services, bodyHash);
  }
  return body;
});

/** Runs `syncInstallation` when one of its inputs changes, on foreground, and after a failure. */
export function useInstallationSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const settings = useSettingsStore();
  const location = useLocationStore();
  const tier = useTier();
  useQuery({ queryKey: INSTALLATION_QUERY_KEY, queryFn: () => syncInstallation(services) });
  useEffect(() => {
    // Unlike an invalidation, a reset also restarts a first fetch that is in flight.
    void queryClient.resetQueries({ queryKey: INSTALLATION_QUERY_KEY });
  }, [queryClient, settings, location, tier]);
}
