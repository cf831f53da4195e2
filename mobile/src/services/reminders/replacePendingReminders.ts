import type { Reminder } from '@gable/domain';

import type { Notifications } from '../device/notifications';

/** Makes the phone's pending notifications equal `reminders`, and leaves unchanged ones alone. */
export async function replacePendingReminders(
  notifications: Notifications,
  reminders: Reminder[],
): Promise<void> {
  const pendingIds = await notifications.listPendingIds();
  // Cancelling first keeps the pending count under the limit of iOS.
  for (const pendingId of pendingIds) {
    if (!reminders.some(({ id }) => id === pendingId)) {
      await notifications.cancelNotification(pendingId);
    }
  }
  for (const { id, title, body, triggerAtMs, target } of reminders) {
    // A reminder past its hour is not sent again, but stays pending if Android is delaying it.
    if (pendingIds.includes(id) || triggerAtMs <= Date.now()) continue;
    await notifications.scheduleNotification({ id, title, body, triggerAtMs, data: target });
  }
}
