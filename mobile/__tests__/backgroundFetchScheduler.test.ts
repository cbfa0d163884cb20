import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native';
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch';
import { backgroundFetchScheduler } from '../src/services/background/backgroundFetchScheduler';

// Only the native module is mocked, so the library's own JavaScript runs.
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const TASK_DURATION_MS = 1000;

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const task = jest.fn(() => new Promise(resolve => setTimeout(resolve, TASK_DURATION_MS)));

function emitFetchEvent(event) {
  DeviceEventEmitter.emit('fetch', event);
}

function startHeadlessTask(event) {
  const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;
  getHeadlessTask()(event);
}

beforeEach(() => {
  jest.clearAllMocks();
  backgroundFetchScheduler.registerTask(task);
});

test('keeps running after termination and after a reboot', () => {
  expect(nativeModule.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('on Android, a headless launch defers the configuration until the app is active', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'background';
  nativeModule.configure.mockClear();
  backgroundFetchScheduler.registerTask(task);
  platform.restore();
  expect(nativeModule.configure).not.toHaveBeenCalled();

  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  expect(nativeModule.configure).toHaveBeenCalledTimes(1);
});

describe.each([
  ['a fetch event', emitFetchEvent],
  ['a headless task', startHeadlessTask],
])('%s', (_description, sendEvent) => {
  test('finishes only once the task has', async () => {
    sendEvent({ taskId: 'task', timeout: false });
    await jest.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);
    expect(nativeModule.finish).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
  });

  test('finishes at once on a timeout', () => {
    sendEvent({ taskId: 'task', timeout: true });
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
    expect(task).not.toHaveBeenCalled();
  });
});
