const MESSAGE = {
  id: 1799341800000000,
  type: 'rain',
  title: 'Rain at R&D <Trails>',
  body: '0.5 in from 6 PM',
  url: 'treadcast://networks/r-d-trails',
};
const NOTIFICATION = { id: String(MESSAGE.id), data: { url: MESSAGE.url } };

/** Loads notifee's real JavaScript, with its validation, over a mock of its native module. */
function createTestNotifier(platform) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { AuthorizationStatus, EventType } = jest.requireActual('@notifee/react-native');
  const { createNotifeeNotifier } = jest.requireActual('../src/services/push/notifeeNotifier');

  function buildEvent(typeName) {
    return { type: EventType[typeName], detail: { notification: NOTIFICATION } };
  }

  return {
    nativeModule,
    notifier: createNotifeeNotifier(),
    setStatus(statusName) {
      const authorizationStatus = AuthorizationStatus[statusName];
      nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    },
    emitForegroundEvent(typeName) {
      DeviceEventEmitter.emit('app.notifee.notification-event', buildEvent(typeName));
    },
    runHeadlessEvent(typeName) {
      const [, getHeadlessTask] = registerHeadlessTask.mock.lastCall;
      return getHeadlessTask()(buildEvent(typeName));
    },
  };
}

async function subscribeToPresses(notifier) {
  const pressedUrls = [];
  notifier.onPress(url => pressedUrls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return pressedUrls;
}

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'AUTHORIZED', 'granted'],
  ['android', 'DENIED', 'undetermined'],
])('on %s, %s before a prompt means %s', async (platform, statusName, expectedPermission) => {
  const { notifier, setStatus } = createTestNotifier(platform);
  setStatus(statusName);
  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test('on Android, DENIED after a prompt means denied', async () => {
  const { notifier, setStatus } = createTestNotifier('android');
  setStatus('DENIED');
  await notifier.requestPermission();
  expect(await notifier.getPermission()).toBe('denied');
});

test('on iOS, a message is displayed under its id', async () => {
  const { notifier, nativeModule } = createTestNotifier('ios');
  await notifier.displayMessage(MESSAGE);
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    ...NOTIFICATION,
    title: MESSAGE.title,
    body: MESSAGE.body,
  });
});

test('on Android, a message uses the channel of its type and launches the app', async () => {
  const { notifier, nativeModule } = createTestNotifier('android');
  await notifier.displayMessage(MESSAGE);
  expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'rain',
    name: 'Rain warnings',
  });
  expect(nativeModule.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: 'rain',
    smallIcon: 'ic_notification',
    pressAction: { launchActivity: 'default' },
  });
});

test('on Android, text is not read as HTML', async () => {
  const { notifier, nativeModule } = createTestNotifier('android');
  await notifier.displayMessage(MESSAGE);
  expect(nativeModule.displayNotification.mock.lastCall[0].title).toBe(
    'Rain at R&amp;D &lt;Trails>',
  );
});

test.each([
  ['PRESS', [MESSAGE.url]],
  ['DISMISSED', []],
  ['DELIVERED', []],
])('a foreground %s event reports %j', async (typeName, expectedUrls) => {
  const { notifier, emitForegroundEvent } = createTestNotifier('ios');
  const pressedUrls = await subscribeToPresses(notifier);
  emitForegroundEvent(typeName);
  expect(pressedUrls).toEqual(expectedUrls);
});

test('a press without a listener goes to the first listener only', async () => {
  const { notifier, runHeadlessEvent } = createTestNotifier('android');
  await runHeadlessEvent('PRESS');
  expect(await subscribeToPresses(notifier)).toEqual([MESSAGE.url]);
  expect(await subscribeToPresses(notifier)).toEqual([]);
});

test('on Android, the press that launches the app is reported once', async () => {
  const { notifier, nativeModule, runHeadlessEvent } = createTestNotifier('android');
  nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  const pressedUrls = await subscribeToPresses(notifier);
  expect(pressedUrls).toEqual([MESSAGE.url]);
  await runHeadlessEvent('PRESS');
  expect(pressedUrls).toEqual([MESSAGE.url]);
});
