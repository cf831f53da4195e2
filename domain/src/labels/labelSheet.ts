import { z } from 'zod';

import { createIntegerSchema, idSchema } from '../models/fields';

const LABEL_COLUMN_COUNT = 3;
export const LABELS_PER_PAGE = 30;
export const MAX_LABEL_COUNT = 20 * LABELS_PER_PAGE;

export const labelSheetSchema = z
  .strictObject({
    itemIds: z.array(idSchema).default([]),
    taskIds: z.array(idSchema).default([]),
    /** The number of labels already peeled off the first page. */
    usedLabelCount: createIntegerSchema(0, LABELS_PER_PAGE - 1).default(0),
  })
  .refine(
    ({ itemIds, taskIds }) => {
      const labelCount = itemIds.length + taskIds.length;
      return labelCount >= 1 && labelCount <= MAX_LABEL_COUNT;
    },
    { path: ['itemIds'], message: `Choose from 1 to ${MAX_LABEL_COUNT} labels.` },
  );

export type LabelSheet = z.infer<typeof labelSheetSchema>;

/** Labels fill each page row by row. All indexes start at 0. */
export function getLabelPosition(labelIndex: number): { rowIndex: number; columnIndex: number } {
  return {
    rowIndex: Math.floor((labelIndex % LABELS_PER_PAGE) / LABEL_COLUMN_COUNT),
    columnIndex: labelIndex % LABEL_COLUMN_COUNT,
  };
}
