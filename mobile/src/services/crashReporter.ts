import type { CrashReporter } from './types';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Starts Crashlytics, which from then on also records uncaught JavaScript errors. */
export function createCrashReporter(): CrashReporter {
  try {
    // A build without Firebase's configuration files has no native module, so the import throws.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const crashlytics: Crashlytics = require('@react-native-firebase/crashlytics');
    const instance = crashlytics.getCrashlytics();
    return { recordError: error => crashlytics.recordError(instance, error) };
  } catch {
    return { recordError: () => undefined };
  }
}
