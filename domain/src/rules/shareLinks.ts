import type { ProjectShareFields } from '../models/project';
import type { ShareLink } from '../models/share';
import { MILLISECONDS_PER_DAY } from '../values/calendarDate';

export const SHARE_LINK_DAYS = 30;

/** The project's link, or null when it has none or it has expired at the timestamp `now`. */
export function findActiveShare(
  { shareToken, shareExpires }: ProjectShareFields,
  now: string,
): Omit<ShareLink, 'url'> | null {
  if (shareToken === null || shareExpires === null || shareExpires <= now) return null;
  return { token: shareToken, expiresAt: shareExpires };
}

/** Keeps an active link, so that sharing with a second pro does not lock out the first. */
export function resolveShareLink(
  project: ProjectShareFields,
  { now, newToken, publicUrl }: { now: string; newToken: string; publicUrl: string },
): ShareLink {
  const share = findActiveShare(project, now) ?? {
    token: newToken,
    expiresAt: new Date(Date.parse(now) + SHARE_LINK_DAYS * MILLISECONDS_PER_DAY).toISOString(),
  };
  return { ...share, url: `${publicUrl}/share/${share.token}` };
}
