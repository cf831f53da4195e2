import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '../services/device/notifications';

export const reminderSettingsSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.int().min(0).max(23),
  /** Android does not say whether its prompt was shown before. */
  hasRequestedPermission: z.boolean(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: true,
  hour: 9,
  hasRequestedPermission: false,
};

export interface ReminderState {
  /** The signed-in account's, on this phone. */
  settings: ReminderSettings;
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({
    settings: DEFAULT_REMINDER_SETTINGS,
    permission: null,
  }));
}
