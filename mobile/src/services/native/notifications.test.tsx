import { beforeEach, expect, it, jest } from '@jest/globals';
import channelManager from 'expo-notifications/build/NotificationChannelManager';
import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';
import schedulerModule from 'expo-notifications/build/NotificationScheduler';
import emitterModule from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

// The library's JavaScript runs as it is. Only its native modules are replaced.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const notifications = createNativeNotifications();
const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  channelManager.setNotificationChannelAsync = jest.fn(async (_id, channel) => channel);
});

it.each([
  [
    'iOS before its prompt',
    'requestable',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before its prompt',
    'requestable',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['a final denial', 'blocked', { status: 'denied', granted: false, canAskAgain: false }],
  [
    'Android with notifications switched off',
    'blocked',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
  ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reads %s as %s', async (_situation, expected, response) => {
  permissionsModule.getPermissionsAsync = async () => response;

  expect(await notifications.getPermission()).toBe(expected);
});

it('reads a disabled channel as blocked on Android only', async () => {
  permissionsModule.getPermissionsAsync = async () => ({ status: 'granted', granted: true });
  channelManager.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await notifications.getPermission()).toBe(isAndroid ? 'blocked' : 'granted');
});

it("creates Android's channel before the prompt", async () => {
  let channelCountAtPrompt;
  permissionsModule.requestPermissionsAsync = async () => {
    channelCountAtPrompt = channelManager.setNotificationChannelAsync.mock.calls.length;
  };

  await notifications.requestPermission();

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

it('schedules a date trigger on the reminders channel', async () => {
  schedulerModule.scheduleNotificationAsync = jest.fn();
  const content = { title: 'Mow', body: 'Due today', data: { type: 'dueList' } };

  await notifications.scheduleNotification({ id: 'a', triggerAtMs: 1_900_000_000_000, ...content });

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'a',
    expect.objectContaining(content),
    {
      type: 'date',
      timestamp: 1_900_000_000_000,
      channelId: 'reminders',
    },
  );
});

it('reports the tap that launched the app once', () => {
  const data = { type: 'dueList', date: '2025-03-01' };
  const content = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  let lastResponse = { notification: { request: { identifier: 'a', content } } };
  emitterModule.getLastNotificationResponse = () => lastResponse;
  emitterModule.clearLastNotificationResponse = () => (lastResponse = null);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[data]]);
});
