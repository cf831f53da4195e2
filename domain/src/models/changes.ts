import { z } from 'zod';

import { homeSchema } from './home';
import { memberSchema } from './membership';
import { recordListsSchema } from './tables';

export const changesPageSchema = z.object({
  home: homeSchema,
  members: z.array(memberSchema),
  /** The records changed after the request's cursor, deleted ones included. */
  records: recordListsSchema,
  nextCursor: z.string(),
  hasMore: z.boolean(),
  /** The request's cursor predates a restored backup: the page starts from the beginning. */
  isReset: z.boolean(),
});

export type ChangesPage = z.infer<typeof changesPageSchema>;
