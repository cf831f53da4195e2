import { applyEdits, buildCar, buildHomeState, buildTask } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { buildUpdateEdit } from './mutation';

function listTasks(state, status) {
  return [...state.records.tasks.values()].filter((task) => task.status === status);
}

function completeOpenTask(state, options = {}) {
  const recordId = listTasks(state, 'open')[0].id;
  return applyEdits(state, {
    type: 'completeTask',
    recordId,
    completedOn: '2025-03-10',
    ...options,
  });
}

function buildMonthlyTask(overrides) {
  return buildTask({ due: '2025-01-31', anchorDay: 31, recurrence: 'monthly', ...overrides });
}

it('keeps the month end across three completions', () => {
  let state = buildHomeState({ tasks: [buildMonthlyTask()] });
  const dueDates = [];

  for (let count = 0; count < 3; count++) {
    state = completeOpenTask(state);
    dueDates.push(listTasks(state, 'open')[0].due);
  }

  expect(dueDates).toEqual(['2025-02-28', '2025-03-31', '2025-04-30']);
});

it('resets the anchor day when the due date is edited', () => {
  const task = buildMonthlyTask();
  const state = applyEdits(
    buildHomeState({ tasks: [task] }),
    buildUpdateEdit('tasks', task.id, { due: '2025-02-15' }),
  );

  expect(listTasks(completeOpenTask(state), 'open')[0].due).toBe('2025-03-15');
});

it('repeats from the current day of month after a weekly task becomes monthly', () => {
  const task = buildTask({ due: '2025-03-01', anchorDay: 1, recurrence: 'weekly' });
  const weeklyState = completeOpenTask(buildHomeState({ tasks: [task] }));
  const edit = buildUpdateEdit('tasks', listTasks(weeklyState, 'open')[0].id, {
    recurrence: 'monthly',
  });

  expect(listTasks(completeOpenTask(applyEdits(weeklyState, edit)), 'open')[0].due).toBe(
    '2025-04-08',
  );
});

it('changes nothing when the task is already done', () => {
  const task = buildMonthlyTask();
  const state = completeOpenTask(buildHomeState({ tasks: [task] }));

  expect(
    applyEdits(state, { type: 'completeTask', recordId: task.id, completedOn: '2025-03-12' }),
  ).toEqual(state);
});

it('creates no successor for a one-time task', () => {
  expect(listTasks(completeOpenTask(buildHomeState({ tasks: [buildTask()] })), 'open')).toEqual([]);
});

it('creates no successor for a deleted task', () => {
  const task = buildMonthlyTask({ deletedAt: '2025-02-28T00:00:00.000Z' });

  expect(listTasks(completeOpenTask(buildHomeState({ tasks: [task] })), 'open')).toEqual([]);
});

it('counts the next due reading from the reading at completion', () => {
  const task = buildTask({ dueOdometer: 65_000, odometerInterval: 5000 });
  const state = buildHomeState({ tasks: [task] }, buildCar({ odometer: 64_000 }));

  expect(listTasks(completeOpenTask(state, { odometer: 65_200 }), 'open')[0].dueOdometer).toBe(
    70_200,
  );
});
