import { useStore } from 'zustand';

import type { ReminderState } from '../../stores/reminderStore';
import { useReminderScheduler, useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

/** `unrequested`: reminders are on, but the system's prompt has not been shown yet. */
type ReminderStatus = 'on' | 'off' | 'unrequested' | 'denied';

interface ReminderSettingsControls {
  status: ReminderStatus;
  hour: number;
  /** Whether `allowNotifications` leaves the app for the phone's settings. */
  isBlocked: boolean;
  setEnabled: (isEnabled: boolean) => void;
  setHour: (hour: number) => void;
  allowNotifications: () => void;
}

function getStatus({ settings, permission }: ReminderState): ReminderStatus {
  if (!settings.isEnabled) return 'off';
  if (permission === 'requestable') {
    return settings.hasRequestedPermission ? 'denied' : 'unrequested';
  }
  return permission === 'blocked' ? 'denied' : 'on';
}

export function useReminderSettings(): ReminderSettingsControls {
  const { links } = useServices();
  const scheduler = useReminderScheduler();
  const runAction = useActionRunner();
  const state = useStore(scheduler.store);
  const isBlocked = state.permission === 'blocked';

  return {
    status: getStatus(state),
    hour: state.settings.hour,
    isBlocked,
    setEnabled: (isEnabled) => runAction(() => scheduler.saveSettings({ isEnabled })),
    setHour: (hour) => runAction(() => scheduler.saveSettings({ hour })),
    allowNotifications: () =>
      runAction(() => (isBlocked ? links.openAppSettings() : scheduler.requestPermission())),
  };
}
