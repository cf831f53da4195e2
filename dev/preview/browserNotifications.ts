import type { Notifications } from '@gable/mobile/src/services/device/notifications';

import { MemoryNotifications } from '../stand-ins/MemoryNotifications';

/** The browser's console and Playwright inspect and tap these through `window.notifications`. */
export function createBrowserNotifications(): Notifications {
  const notifications = new MemoryNotifications();
  Object.assign(window, { notifications });
  return notifications;
}
