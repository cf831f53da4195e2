import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  idListSchema,
  idSchema,
  longTextSchema,
  recordMetadataSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const PROJECT_STATUSES = ['draft', 'estimated', 'scheduled', 'done', 'cancelled'] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  draft: 'Draft',
  estimated: 'Estimated',
  scheduled: 'Scheduled',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const projectFieldsSchema = z.strictObject({
  title: titleSchema,
  scope: longTextSchema,
  contractorId: idSchema.nullable(),
  estimateCents: amountCentsSchema.nullable(),
  scheduledDate: calendarDateSchema.nullable(),
  status: z.enum(PROJECT_STATUSES),
  itemIds: idListSchema,
});

export const projectUpdateSchema = projectFieldsSchema.partial();
export const projectCreateSchema = projectUpdateSchema.required({ title: true });
export const projectSchema = recordMetadataSchema.extend({
  ...projectFieldsSchema.shape,
  shareToken: z.string().nullable(),
  shareExpires: timestampSchema.nullable(),
});

export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type Project = z.infer<typeof projectSchema>;

export const PROJECT_DEFAULTS: Omit<ProjectFields, 'title'> = {
  scope: '',
  contractorId: null,
  estimateCents: null,
  scheduledDate: null,
  status: 'draft',
  itemIds: [],
};

export type ProjectShareFields = Pick<Project, 'shareToken' | 'shareExpires'>;

export const EMPTY_SHARE_FIELDS: ProjectShareFields = { shareToken: null, shareExpires: null };
