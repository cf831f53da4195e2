import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../device/notifications';

const CHANNEL_ID = 'reminders';

/** An existing channel keeps the user's settings. iOS has no channels. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Tasks that are due, and warranties and policies that end soon',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? 'blocked' : 'granted';
  }
  // Android 13 reports the status `denied` before its first prompt too.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  const launchId = launchResponse?.notification.request.identifier;
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
    // The tap that launched the app can also arrive as an event.
    if (response.notification.request.identifier !== launchId) handleResponse(response);
  });
  return () => subscription.remove();
}

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that triggers while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission: async () => {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    listPendingIds: async () => {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    scheduleNotification: async ({ id, title, body, data, triggerAtMs }) => {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
