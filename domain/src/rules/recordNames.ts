import type { TableName } from '../models/tables';

/** What users call one record of each table. */
export const RECORD_NOUNS: Record<TableName, string> = {
  units: 'unit',
  contractors: 'contractor',
  items: 'item',
  documents: 'document',
  serviceEvents: 'service record',
  tasks: 'task',
  expenses: 'expense',
  projects: 'project',
};

const NAME_FIELDS = ['name', 'title', 'label', 'description', 'vendor'];

/** The text that identifies a record of any table; empty for an expense with no vendor. */
export function getRecordName(record: Record<string, unknown>): string {
  return NAME_FIELDS.map((field) => record[field]).find((value) => typeof value === 'string') ?? '';
}
