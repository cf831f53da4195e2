import { z } from 'zod';

import { type Contractor, type ContractorFields, contractorSchema } from './contractor';
import { type DocumentFields, documentSchema, type HomeDocument } from './document';
import { type Expense, type ExpenseFields, expenseSchema } from './expense';
import { type Item, type ItemFields, itemSchema } from './item';
import { type Project, type ProjectFields, projectSchema } from './project';
import { type ServiceEvent, type ServiceEventFields, serviceEventSchema } from './serviceEvent';
import { type Task, type TaskFields, taskSchema } from './task';
import { type Unit, type UnitFields, unitSchema } from './unit';

/** In dependency order: a table references only itself and the tables before it. */
export const TABLE_NAMES = [
  'units',
  'contractors',
  'items',
  'documents',
  'serviceEvents',
  'tasks',
  'expenses',
  'projects',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

export interface RecordByTable {
  units: Unit;
  contractors: Contractor;
  items: Item;
  documents: HomeDocument;
  serviceEvents: ServiceEvent;
  tasks: Task;
  expenses: Expense;
  projects: Project;
}

/** The user-editable fields of each table. */
export interface FieldsByTable {
  units: UnitFields;
  contractors: ContractorFields;
  items: ItemFields;
  documents: DocumentFields;
  serviceEvents: ServiceEventFields;
  tasks: TaskFields;
  expenses: ExpenseFields;
  projects: ProjectFields;
}

export type HomeRecord = RecordByTable[TableName];

export type RecordLists = { [Table in TableName]?: RecordByTable[Table][] };

export const recordListsSchema = z
  .object({
    units: z.array(unitSchema),
    contractors: z.array(contractorSchema),
    items: z.array(itemSchema),
    documents: z.array(documentSchema),
    serviceEvents: z.array(serviceEventSchema),
    tasks: z.array(taskSchema),
    expenses: z.array(expenseSchema),
    projects: z.array(projectSchema),
  })
  .partial();
