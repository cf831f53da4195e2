import {
  type ErrorCode,
  HOME_KINDS,
  MAX_HOME_PRICE_CENTS,
  MAX_NAME_LENGTH,
  MAX_ODOMETER,
  MEMBERSHIP_STATUSES,
  ODOMETER_UNITS,
  PROPERTY_TYPES,
  ROLES,
} from '@gable/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  char,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { isBetween, isoTimestamp, NOW } from '../columns';
import { profiles } from './accounts';

export const homeKind = pgEnum('home_kind', HOME_KINDS);
export const propertyType = pgEnum('property_type', PROPERTY_TYPES);
export const odometerUnit = pgEnum('odometer_unit', ODOMETER_UNITS);
export const membershipRole = pgEnum('membership_role', ROLES);
export const membershipStatus = pgEnum('membership_status', MEMBERSHIP_STATUSES);

export const homes = pgTable(
  'homes',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: homeKind().notNull(),
    name: text().notNull(),
    propertyType: propertyType(),
    addressLine: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    postal: text().notNull(),
    country: char({ length: 2 }).notNull(),
    purchaseDate: date(),
    purchasePriceCents: bigint({ mode: 'number' }),
    make: text(),
    model: text(),
    year: integer(),
    plate: text(),
    vin: text(),
    odometer: integer(),
    odometerUnit: odometerUnit(),
    /** Incremented by each write transaction, and stamped on the rows that it changes. */
    revision: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    check('homes_name_length', isBetween(sql`length(${table.name})`, 1, MAX_NAME_LENGTH)),
    check(
      'homes_property_type',
      sql`(${table.kind} = 'property') = (${table.propertyType} is not null)`,
    ),
    check(
      'homes_purchase_price_range',
      isBetween(table.purchasePriceCents, 0, MAX_HOME_PRICE_CENTS),
    ),
    check('homes_odometer_range', isBetween(table.odometer, 0, MAX_ODOMETER)),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    /** Null until the invited address has an account. */
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull(),
    invitedEmail: text(),
    inviterId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    createdAt: isoTimestamp().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('memberships_home_user').on(table.homeId, table.userId),
    uniqueIndex('memberships_invited_email_home').on(table.invitedEmail, table.homeId),
    uniqueIndex('memberships_one_owner')
      .on(table.homeId)
      .where(sql`${table.role} = 'owner'`),
    index().on(table.userId),
    check(
      'memberships_active_user',
      sql`${table.status} <> 'active' or ${table.userId} is not null`,
    ),
  ],
);

/** A replayed mutation gets its stored result, so that it applies at most once and in order. */
export const mutationResults = pgTable(
  'mutation_results',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** Null when the mutation was applied. */
    errorCode: text().$type<ErrorCode>(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

/** One row. Every cursor holds its epoch, which is replaced when a backup is restored. */
export const syncEpoch = pgTable(
  'sync_epoch',
  {
    isSingleton: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check('sync_epoch_singleton', sql`${table.isSingleton}`)],
);
