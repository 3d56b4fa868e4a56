import * as Notifications from 'expo-notifications';

import { buildNotification } from '@test/factories/notifications';
import { buildAccessToken } from '@test/factories/users';
import { FakeRealtimeServer } from '@test/fakes/FakeRealtimeServer';

import { createPushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const MESSAGE = { title: 'Mira sent you a message', body: 'Hi', target: { kind: 'follow', targetId: 'user-rue' } };

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
});

function createRegisteredService(userId = 'user-sam', realtimeClient = new FakeRealtimeServer()) {
  const pushService = createPushService(realtimeClient);
  return { pushService, unregister: pushService.register(buildAccessToken(userId)) };
}

/** Displays MESSAGE for `userId`, and returns the response that a tap on it produces. */
async function buildTapResponse(userId) {
  await createRegisteredService(userId).pushService.displayPush(MESSAGE);
  return { notification: { request: nativeModule.scheduleNotificationAsync.mock.lastCall[0] } };
}

test('receives the notification of a notify event', () => {
  const realtimeClient = new FakeRealtimeServer();
  const handler = jest.fn();
  const notification = buildNotification();
  createRegisteredService('user-sam', realtimeClient).pushService.onReceive(handler);
  realtimeClient.connect();

  realtimeClient.publishEvent('notify', { notification, unreadCount: 1 });

  expect(handler).toHaveBeenCalledWith(notification);
});

test('displays a push as a local notification', async () => {
  await createRegisteredService().pushService.displayPush(MESSAGE);

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall[0].content).toMatchObject({
    title: MESSAGE.title,
    body: MESSAGE.body,
  });
});

test('displays nothing without the permission', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false });

  await createRegisteredService().pushService.displayPush(MESSAGE);

  expect(nativeModule.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reports the target of a tapped push', async () => {
  const handler = jest.fn();
  createRegisteredService('user-sam').pushService.onOpen(handler);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](await buildTapResponse('user-sam'));

  expect(handler).toHaveBeenCalledWith(MESSAGE.target);
});

test.each([
  ['user-sam', [[MESSAGE.target]]],
  ['user-alex', []],
])('reports the tap that launched the app only to its own account (%s)', async (userId, expectedCalls) => {
  const handler = jest.fn();
  nativeModule.getLastNotificationResponse.mockReturnValue(await buildTapResponse('user-sam'));

  createRegisteredService(userId).pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual(expectedCalls);
});

test('removes the displayed pushes when the account unregisters', () => {
  createRegisteredService().unregister();

  expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(status);

  expect(await createRegisteredService().pushService.getPermission()).toBe(expectedPermission);
});
