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

export const backgroundFetchScheduler: BackgroundScheduler = {
  registerTask(task) {
    function runTask(taskId: string) {
      return task().finally(() => BackgroundFetch.finish(taskId));
    }

    // Android calls this instead of the callbacks below once the app has been terminated.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(FETCH_CONFIG, runTask, BackgroundFetch.finish).catch(() => {
      // iOS rejects while Background App Refresh is off. Messages then arrive on foreground.
    });
  },
};
