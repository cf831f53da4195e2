/** The signed-in profile. Its absence also marks a new installation. */
export const PROFILE_KEY = 'v1:profile';

/** Everything else is under the prefix of one account. */
export function getAccountPrefix(userId: string): string {
  return `v1:account:${userId}:`;
}

export function getOpenHomeKey(userId: string): string {
  return `${getAccountPrefix(userId)}openHomeId`;
}

export function getReminderSettingsKey(userId: string): string {
  return `${getAccountPrefix(userId)}reminderSettings`;
}

/** Holds the number of unreadable queue entries that the user has been told about. */
export function getReportedUnreadableKey(userId: string): string {
  return `${getAccountPrefix(userId)}reportedUnreadableCount`;
}

export function getCachePrefix(userId: string): string {
  return `${getAccountPrefix(userId)}cache:`;
}

export function getQueuePrefix(userId: string): string {
  return `${getAccountPrefix(userId)}queue:`;
}

export function getRejectedPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}rejected:`;
}

export function getUploadPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}upload:`;
}

export function getUploadResultPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}uploadResult:`;
}

/** Pads `sequence`, so that keys sort in numeric order. */
export function formatSequence(sequence: number): string {
  return String(sequence).padStart(10, '0');
}
