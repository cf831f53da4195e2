import type { TableName } from '@gable/domain';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

import {
  contractors,
  documents,
  expenses,
  items,
  projects,
  serviceEvents,
  tasks,
  units,
} from '../db/schema/records';

/** A row of each table has the shape of its domain record. */
export const RECORD_TABLES = {
  units,
  contractors,
  items,
  documents,
  serviceEvents,
  tasks,
  expenses,
  projects,
} satisfies Record<TableName, PgTable>;

/** The column that dominates the size of a row. */
export const LONG_TEXT_COLUMNS: Record<TableName, AnyPgColumn> = {
  units: units.label,
  contractors: contractors.notes,
  items: items.notes,
  documents: documents.ocrText,
  serviceEvents: serviceEvents.description,
  tasks: tasks.notes,
  expenses: expenses.note,
  projects: projects.scope,
};
