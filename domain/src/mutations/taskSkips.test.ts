import { applyEdits, buildCar, buildHomeState, buildTask } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { buildUpdateEdit } from './mutation';
import { deriveSuccessorId } from './taskEdits';
import { listLiveRecords } from '../rules/deletion';

const TASK = buildTask({ due: '2025-02-28', anchorDay: 31, recurrence: 'monthly' });
const SKIP = { type: 'skipTask', recordId: TASK.id, skippedOn: '2025-02-20' };
const COMPLETION = { type: 'completeTask', recordId: TASK.id, completedOn: '2025-02-20' };
const RESTORE = { type: 'restore', table: 'tasks', recordId: TASK.id };

/** The tasks that are visible after `edits` are applied to TASK with `overrides`. */
function listTasksAfter(edits, overrides = {}) {
  const state = buildHomeState(
    { tasks: [{ ...TASK, ...overrides }] },
    buildCar({ odometer: 61_000 }),
  );
  return listLiveRecords(applyEdits(state, ...edits).records.tasks);
}

it('keeps the anchor day', () => {
  expect(listTasksAfter([SKIP])).toMatchObject([
    { status: 'open', due: '2025-03-31', anchorDay: 31 },
  ]);
});

it('skips once when two phones skip the same occurrence', () => {
  expect(listTasksAfter([SKIP, SKIP])).toMatchObject([{ due: '2025-03-31' }]);
});

it.each([
  ['before', [SKIP, COMPLETION]],
  ['after', [COMPLETION, SKIP]],
])('keeps the completion and one successor when the skip arrives %s it', (_order, edits) => {
  expect(listTasksAfter(edits)).toMatchObject([
    { status: 'done', due: '2025-02-28' },
    { status: 'open', due: '2025-03-31' },
  ]);
});

it.each([
  ['2025-02-20', '2025-03-31'],
  ['2025-04-10', '2025-05-10'],
])('moves a completion-based task skipped on %s to %s', (skippedOn, expectedDue) => {
  expect(listTasksAfter([{ ...SKIP, skippedOn }], { recurrenceBasis: 'completion' })).toMatchObject(
    [{ due: expectedDue }],
  );
});

it('counts from the day of the skip when the task has no due date', () => {
  expect(listTasksAfter([SKIP], { due: null, anchorDay: null })).toMatchObject([
    { due: '2025-03-20' },
  ]);
});

it('counts the next due reading from the skipped one', () => {
  expect(listTasksAfter([SKIP], { dueOdometer: 65_000, odometerInterval: 5000 })).toMatchObject([
    { dueOdometer: 70_000 },
  ]);
});

it('leaves a one-time task unchanged', () => {
  expect(listTasksAfter([SKIP], { recurrence: 'none' })).toMatchObject([
    { id: TASK.id, due: '2025-02-28' },
  ]);
});

it('creates no successor for a deleted task', () => {
  expect(listTasksAfter([SKIP], { deletedAt: '2025-02-19T00:00:00.000Z' })).toEqual([]);
});

it('does not restore a skipped occurrence', () => {
  expect(listTasksAfter([SKIP, RESTORE])).toMatchObject([{ due: '2025-03-31' }]);
});

it.each([SKIP, COMPLETION])(
  'keeps the edited successor on $type of a skipped occurrence',
  (edit) => {
    const rename = buildUpdateEdit('tasks', deriveSuccessorId(TASK.id), { title: 'Renamed' });

    expect(listTasksAfter([SKIP, rename, edit]).at(-1).title).toBe('Renamed');
  },
);
