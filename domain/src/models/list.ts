import { z } from 'zod';

export interface ListPage<Entry> {
  data: Entry[];
  nextCursor: string | null;
}

export function createListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<ListPage<Entry>> {
  return z.object({ data: z.array(entrySchema), nextCursor: z.string().nullable() });
}
