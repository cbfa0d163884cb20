import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundScheduler } from './types';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither system accepts less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

function callOnceActive(callback: () => void): void {
  if (AppState.currentState === 'active') {
    callback();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      callback();
    }
  });
}

export const backgroundFetchScheduler: BackgroundScheduler = {
  registerTask(task) {
    function runTask(taskId: string) {
      return task().finally(() => BackgroundFetch.finish(taskId));
    }

    function configureFetch() {
      BackgroundFetch.configure(FETCH_CONFIG, runTask, BackgroundFetch.finish).catch(() => {
        // iOS rejects while Background App Refresh is off. Messages then arrive on foreground.
      });
    }

    // Android calls this instead of the configured callbacks once the app has been terminated.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    if (Platform.OS === 'android') {
      // Configuring reschedules the job, which in a headless launch would cancel the running one.
      callOnceActive(configureFetch);
    } else {
      configureFetch();
    }
  },
};
