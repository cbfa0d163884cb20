import type { Services } from '../services/types';
import { hydrateStores } from '../stores/hydrateStores';
import { useSettingsStore } from '../stores/settingsStore';
import { refreshEntitlement } from './entitlement';
import { syncInstallation } from './installation';
import { displayIncomingMessages } from './messages';
import { cacheWatchedReadings } from './watchedReadings';
import { syncWatches } from './watches';
import { updateWidget } from './widget';

/** A failed step doesn't stop the others. Readings come last, as the system can end the task. */
async function runBackgroundSync(services: Services): Promise<void> {
  await hydrateStores();
  if (!useSettingsStore.getState().hasCompletedOnboarding) {
    return;
  }
  // Edits precede the poll, so that the server omits the alerts that they turn off.
  await Promise.allSettled([
    syncWatches(services),
    refreshEntitlement(services).finally(() => syncInstallation(services)),
  ]);
  await Promise.allSettled([services.push.pollMessages(), updateWidget(services)]);
  await cacheWatchedReadings(services);
}

/** Starts the work that needs no UI. In a background launch, no component ever mounts. */
export function registerBackgroundSync(services: Services): void {
  displayIncomingMessages(services);
  services.backgroundScheduler.registerTask(() =>
    runBackgroundSync(services).catch(error => services.crashReporter.recordError(error)),
  );
}
