import { buildWidgetSnapshot } from '@treadcast/common';
import { useEffect } from 'react';
import { useWatchList } from '../hooks/useWatchList';
import { getInstallId } from '../offline/installId';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { getTier, useEntitlementStore } from '../stores/entitlementStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useWatchStore } from '../stores/watchStore';
import { buildOptimisticList } from '../utils/watchEdits';

/** Parses no cached reading: each watch holds the conditions of its latest one. */
export async function updateWidget({ clock, crashReporter, widgetBridge }: Services) {
  const nowMs = clock.now();
  const tier = getTier(useEntitlementStore.getState(), nowMs);
  const { watches } = buildOptimisticList(useWatchStore.getState(), tier);
  await widgetBridge
    .saveSnapshot(buildWidgetSnapshot(watches, nowMs, useSettingsStore.getState().clock))
    .catch(error => crashReporter.recordError(error));
}

async function saveApiCredentials({ apiUrl, widgetBridge }: Services): Promise<void> {
  if (apiUrl !== null) {
    await widgetBridge.saveApiCredentials({ apiUrl, installId: await getInstallId() });
  }
}

/** Keeps the widget and the shortcut current while the app is open. */
export function useWidgetSync(): void {
  const services = useServices();
  const watchList = useWatchList();
  const clockFormat = useSettingsStore(settings => settings.clock);

  useEffect(() => {
    saveApiCredentials(services).catch(error => services.crashReporter.recordError(error));
  }, [services]);

  useEffect(() => {
    void updateWidget(services);
  }, [services, watchList, clockFormat]);
}
