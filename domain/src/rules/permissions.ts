import { DomainError } from '../errors';
import type { Home, HomeWithRole } from '../models/home';
import type { Member } from '../models/membership';
import type { Profile } from '../models/profile';
import { foldText } from '../values/text';

export function assertOwner(home: Home, userId: string): void {
  if (home.ownerId !== userId) {
    throw new DomainError('owner_only', `account ${userId} does not own home ${home.id}`);
  }
}

export function assertEmailConfirmed(profile: Pick<Profile, 'id' | 'emailVerifiedAt'>): void {
  if (profile.emailVerifiedAt === null) {
    throw new DomainError('email_unconfirmed', `emailVerifiedAt of account ${profile.id} is null`);
  }
}

export function addCallerRole(home: Home, userId: string): HomeWithRole {
  return { ...home, role: home.ownerId === userId ? 'owner' : 'member' };
}

/** Whether `userId` owns the home and it has other members, which blocks deleting the account. */
export function isSharedByOwner(
  { home, members }: { home: Home; members: Member[] },
  userId: string,
): boolean {
  return home.ownerId === userId && members.length > 1;
}

/** Whether `typedText` confirms a deletion. Case, accents and apostrophes vary by keyboard. */
export function matchesConfirmation(typedText: string, expectedText: string): boolean {
  return typedText.trim() !== '' && foldText(typedText.trim()) === foldText(expectedText);
}
