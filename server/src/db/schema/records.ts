import {
  DOCUMENT_TYPES,
  EXPENSE_CATEGORIES,
  ITEM_CATEGORIES,
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_RECURRENCE_INTERVAL,
  PDF_FAILURES,
  PROJECT_STATUSES,
  RECURRENCE_BASES,
  RECURRENCES,
  TASK_STATUSES,
} from '@gable/domain';
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  type AnyPgColumn,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  type PgTableExtraConfigValue as Constraint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { isBetween, isoTimestamp } from '../columns';
import { profiles } from './accounts';
import { homes } from './homes';

export const itemCategory = pgEnum('item_category', ITEM_CATEGORIES);
export const documentType = pgEnum('document_type', DOCUMENT_TYPES);
export const pdfFailure = pgEnum('pdf_failure', PDF_FAILURES);
export const recurrence = pgEnum('recurrence', RECURRENCES);
export const recurrenceBasis = pgEnum('recurrence_basis', RECURRENCE_BASES);
export const taskStatus = pgEnum('task_status', TASK_STATUSES);
export const expenseCategory = pgEnum('expense_category', EXPENSE_CATEGORIES);
export const projectStatus = pgEnum('project_status', PROJECT_STATUSES);

const metadataColumns = {
  id: uuid().primaryKey(),
  homeId: uuid()
    .notNull()
    .references(() => homes.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
};

type MetadataColumns = Record<keyof typeof metadataColumns, AnyPgColumn>;

function buildConstraintName(column: AnyPgColumn, suffix: string): string {
  return `${getTableName(column.table)}_${toSnakeCase(column.name)}_${suffix}`;
}

function indexMetadata(table: MetadataColumns): Constraint[] {
  return [
    unique(buildConstraintName(table.homeId, 'id_unique')).on(table.homeId, table.id),
    index().on(table.homeId, table.revision),
  ];
}

/** A foreign key that also requires both records to belong to the same home. */
function linkWithinHome(
  table: MetadataColumns,
  column: AnyPgColumn,
  target: MetadataColumns,
): Constraint[] {
  return [
    foreignKey({
      name: buildConstraintName(column, 'fk'),
      columns: [table.homeId, column],
      foreignColumns: [target.homeId, target.id],
    }),
    index()
      .on(column)
      .where(sql`${column} is not null`),
  ];
}

function checkNameLength(column: AnyPgColumn): Constraint {
  return check(
    buildConstraintName(column, 'length'),
    isBetween(sql`length(${column})`, 1, MAX_NAME_LENGTH),
  );
}

function checkAmountRange(column: AnyPgColumn): Constraint {
  return check(buildConstraintName(column, 'range'), isBetween(column, 0, MAX_AMOUNT_CENTS));
}

export const units = pgTable('units', { ...metadataColumns, label: text().notNull() }, (table) => [
  ...indexMetadata(table),
  checkNameLength(table.label),
]);

export const contractors = pgTable(
  'contractors',
  {
    ...metadataColumns,
    name: text().notNull(),
    trade: text().notNull(),
    phone: text(),
    email: text(),
    notes: text(),
  },
  (table) => [...indexMetadata(table), checkNameLength(table.name)],
);

export const items = pgTable(
  'items',
  {
    ...metadataColumns,
    name: text().notNull(),
    category: itemCategory().notNull(),
    unitId: uuid(),
    parentItemId: uuid(),
    location: text(),
    brand: text(),
    model: text(),
    serial: text(),
    specs: jsonb().$type<Record<string, string>>().notNull(),
    reorderUrl: text(),
    warrantyEnd: date(),
    purchaseDate: date(),
    purchasePriceCents: integer(),
    notes: text(),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.unitId, units),
    ...linkWithinHome(table, table.parentItemId, table),
    checkNameLength(table.name),
    checkAmountRange(table.purchasePriceCents),
    check('items_reorder_url_scheme', sql`${table.reorderUrl} ~* '^https?://'`),
  ],
);

export const documents = pgTable(
  'documents',
  {
    ...metadataColumns,
    title: text().notNull(),
    type: documentType().notNull(),
    pageKeys: text().array().notNull(),
    pdfKey: text(),
    pdfPageCount: integer(),
    pdfFailure: pdfFailure(),
    ocrText: text().notNull(),
    docDate: date(),
    amountCents: integer(),
    vendor: text(),
    itemId: uuid(),
    expiresOn: date(),
    policyNumber: text(),
    createdBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.itemId, items),
    index().on(table.createdBy),
    checkNameLength(table.title),
    checkAmountRange(table.amountCents),
  ],
);

export const serviceEvents = pgTable(
  'service_events',
  {
    ...metadataColumns,
    description: text().notNull(),
    date: date().notNull(),
    itemId: uuid(),
    contractorId: uuid(),
    costCents: integer(),
    odometer: integer(),
    documentIds: uuid().array().notNull(),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.itemId, items),
    ...linkWithinHome(table, table.contractorId, contractors),
    checkAmountRange(table.costCents),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...metadataColumns,
    title: text().notNull(),
    notes: text(),
    due: date(),
    recurrence: recurrence().notNull(),
    interval: integer().notNull(),
    recurrenceBasis: recurrenceBasis().notNull(),
    anchorDay: integer(),
    dueOdometer: integer(),
    odometerInterval: integer(),
    assigneeId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    itemId: uuid(),
    contractorId: uuid(),
    status: taskStatus().notNull(),
    completedAt: isoTimestamp(),
    completedOn: date(),
    completedOdometer: integer(),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.itemId, items),
    ...linkWithinHome(table, table.contractorId, contractors),
    index().on(table.assigneeId),
    checkNameLength(table.title),
    check('tasks_interval_range', isBetween(table.interval, 1, MAX_RECURRENCE_INTERVAL)),
    check('tasks_anchor_day_range', isBetween(table.anchorDay, 1, 31)),
    check(
      'tasks_completed_when_done',
      sql`(${table.status} = 'done') = (${table.completedAt} is not null)`,
    ),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    ...metadataColumns,
    date: date().notNull(),
    amountCents: integer().notNull(),
    category: expenseCategory().notNull(),
    vendor: text().notNull(),
    note: text(),
    contractorId: uuid(),
    documentId: uuid(),
    unitId: uuid(),
    serviceEventId: uuid(),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.contractorId, contractors),
    ...linkWithinHome(table, table.documentId, documents),
    ...linkWithinHome(table, table.unitId, units),
    ...linkWithinHome(table, table.serviceEventId, serviceEvents),
    checkAmountRange(table.amountCents),
  ],
);

export const projects = pgTable(
  'projects',
  {
    ...metadataColumns,
    title: text().notNull(),
    scope: text().notNull(),
    contractorId: uuid(),
    estimateCents: integer(),
    scheduledDate: date(),
    status: projectStatus().notNull(),
    itemIds: uuid().array().notNull(),
    shareToken: text().unique('projects_share_token_unique'),
    shareExpires: isoTimestamp(),
  },
  (table) => [
    ...indexMetadata(table),
    ...linkWithinHome(table, table.contractorId, contractors),
    checkNameLength(table.title),
    checkAmountRange(table.estimateCents),
  ],
);
