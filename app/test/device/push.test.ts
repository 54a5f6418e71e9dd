import { Platform } from 'react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import { phonePush } from '../../src/services/device/push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => {
  const listener = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationReceivedListener: listener(),
    addNotificationResponseReceivedListener: listener(),
    addPushTokenListener: listener(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'a1b2' })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const library = jest.mocked(Notifications);
const api = { registerDevice: jest.fn() };

const APP_DATA = { id: '1', type: 'message', data: { chatId: 'chat' } };
const NOTICE = { ...APP_DATA, title: 'Maya', body: 'Squats at six?' };

const notificationWith = (data) => ({
  request: { content: { title: NOTICE.title, body: NOTICE.body, data } },
});

function pushOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return phonePush(api);
}

afterEach(() => jest.clearAllMocks());

test.each(['ios', 'android'])(
  'the %s token goes straight to our server',
  async (platform) => {
    const push = pushOn(platform);
    await push.register(await push.deviceToken());
    expect(api.registerDevice).toHaveBeenCalledWith({
      token: 'a1b2',
      platform,
    });
  }
);

test.each([
  ['iOS before asking', 'undetermined', false, true, 'askable'],
  ['Android 13 before asking', 'denied', false, true, 'askable'],
  ['a yes', 'granted', true, true, 'granted'],
  ['a no', 'denied', false, false, 'denied'],
  ['Android with the app’s notifications off', 'denied', true, true, 'denied'],
])(
  'permission is read for %s',
  async (_, status, granted, canAskAgain, permission) => {
    library.getPermissionsAsync.mockResolvedValue({
      status,
      granted,
      canAskAgain,
    });
    expect(await pushOn('android').permission()).toBe(permission);
  }
);

test('Android gets a channel for each switch before it is asked', async () => {
  await pushOn('android').askPermission();
  const { calls, invocationCallOrder } =
    library.setNotificationChannelAsync.mock;
  expect(calls.map(([id]) => id)).toEqual(['buddies', 'messages', 'reminders']);
  expect(invocationCallOrder.at(-1)).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]
  );
});

test('arrivals and taps reach the handler, and a push that is not ours does not', () => {
  const handler = jest.fn();
  const stop = pushOn('ios').onReceive(handler);
  const arrivals = library.addNotificationReceivedListener.mock;
  const taps = library.addNotificationResponseReceivedListener.mock;
  arrivals.lastCall[0](notificationWith(APP_DATA));
  arrivals.lastCall[0](notificationWith(null));
  taps.lastCall[0]({ notification: notificationWith(APP_DATA) });
  stop();

  expect(handler.mock.calls).toEqual([
    [NOTICE, { tapped: false }],
    [NOTICE, { tapped: true }],
  ]);
  for (const { results } of [arrivals, taps]) {
    expect(results[0].value.remove).toHaveBeenCalled();
  }
});

test('the tap that started the app is handed over, and then forgotten', () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: notificationWith(APP_DATA),
  });
  const handler = jest.fn();
  pushOn('ios').onReceive(handler);
  expect(handler).toHaveBeenCalledWith(NOTICE, { tapped: true });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a changed token is reported', () => {
  const handler = jest.fn();
  pushOn('android').onTokenChange(handler);
  library.addPushTokenListener.mock.lastCall[0]({ data: 'c3d4' });
  expect(handler).toHaveBeenCalledWith('c3d4');
});

test('Expo Go on Android is spared the listener at which it throws', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);
  pushOn('android').onTokenChange(jest.fn())();
  expect(library.addPushTokenListener).not.toHaveBeenCalled();
});
