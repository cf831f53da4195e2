import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { labelSheetSchema } from './labelSheet';

it.each([
  [600, true],
  [601, false],
])('with %i items and tasks together, is valid: %s', (labelCount, expected) => {
  const [taskId, ...itemIds] = Array.from({ length: labelCount }, () => randomUUID());

  expect(labelSheetSchema.safeParse({ itemIds, taskIds: [taskId] }).success).toBe(expected);
});

it.each([
  [29, true],
  [30, false],
])('with %i used labels, is valid: %s', (usedLabelCount, expected) => {
  expect(labelSheetSchema.safeParse({ itemIds: [randomUUID()], usedLabelCount }).success).toBe(
    expected,
  );
});
