import { createCrashReporter } from '../src/services/crashReporter';

beforeEach(() => jest.resetModules());

test('passes an error to Crashlytics', () => {
  const instance = {};
  const recordError = jest.fn();
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => instance,
    recordError,
  }));
  const error = new Error('GET /networks failed: status 503');
  createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith(instance, error);
});

test('works without the native module', () => {
  jest.doMock('@react-native-firebase/crashlytics', () => {
    throw new Error('Native module RNFBAppModule not found');
  });
  expect(() => createCrashReporter().recordError(new Error('Failure'))).not.toThrow();
});
