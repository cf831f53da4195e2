import * as domain from '@gable/domain';
import type { z } from 'zod';

export interface RecordResource {
  tableName: domain.TableName;
  path: string;
  recordSchema: z.ZodType;
  createSchema: z.ZodObject;
  updateSchema: z.ZodObject;
}

export const RECORD_RESOURCES: RecordResource[] = [
  {
    tableName: 'units',
    path: '/units',
    recordSchema: domain.unitSchema,
    createSchema: domain.unitCreateSchema,
    updateSchema: domain.unitUpdateSchema,
  },
  {
    tableName: 'contractors',
    path: '/contractors',
    recordSchema: domain.contractorSchema,
    createSchema: domain.contractorCreateSchema,
    updateSchema: domain.contractorUpdateSchema,
  },
  {
    tableName: 'items',
    path: '/items',
    recordSchema: domain.itemSchema,
    createSchema: domain.itemCreateSchema,
    updateSchema: domain.itemUpdateSchema,
  },
  {
    tableName: 'documents',
    path: '/documents',
    recordSchema: domain.documentSchema,
    createSchema: domain.documentCreateSchema,
    updateSchema: domain.documentUpdateSchema,
  },
  {
    tableName: 'serviceEvents',
    path: '/service-events',
    recordSchema: domain.serviceEventSchema,
    createSchema: domain.serviceEventCreateSchema,
    updateSchema: domain.serviceEventUpdateSchema,
  },
  {
    tableName: 'tasks',
    path: '/tasks',
    recordSchema: domain.taskSchema,
    createSchema: domain.taskCreateSchema,
    updateSchema: domain.taskUpdateSchema,
  },
  {
    tableName: 'expenses',
    path: '/expenses',
    recordSchema: domain.expenseSchema,
    createSchema: domain.expenseCreateSchema,
    updateSchema: domain.expenseUpdateSchema,
  },
  {
    tableName: 'projects',
    path: '/projects',
    recordSchema: domain.projectSchema,
    createSchema: domain.projectCreateSchema,
    updateSchema: domain.projectUpdateSchema,
  },
];
