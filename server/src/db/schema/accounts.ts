import { MAGIC_LINK_PURPOSES, PLAN_IDS } from '@gable/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, NOW } from '../columns';

export const planId = pgEnum('plan_id', PLAN_IDS);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    /** Null for an account that signs in by emailed link only. */
    passwordHash: text(),
    emailVerifiedAt: isoTimestamp(),
    planId: planId().notNull().default('free'),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [check('profiles_email_lower_case', sql`${table.email} = lower(${table.email})`)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    createdAt: isoTimestamp().notNull().default(NOW),
    lastUsedAt: isoTimestamp().notNull().default(NOW),
    /** Until then, this session can set a password without the current one. */
    passwordResetExpiresAt: isoTimestamp(),
  },
  (table) => [index().on(table.userId)],
);

export const magicLinkPurpose = pgEnum('magic_link_purpose', MAGIC_LINK_PURPOSES);

/** A link is expired and has no hashes until its mail job activates it. */
export const magicLinks = pgTable(
  'magic_links',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    purpose: magicLinkPurpose().notNull(),
    tokenHash: text().unique('magic_links_token_hash_unique'),
    codeHash: text(),
    codeAttemptCount: integer().notNull().default(0),
    expiresAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [index().on(table.email)],
);

/** Fixed-window counters, in the database so that every instance sees the same count. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
