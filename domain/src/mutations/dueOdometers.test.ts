import { randomUUID } from 'node:crypto';

import { applyEdits, buildCar, buildHomeState, buildTask } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { buildCreateEdit } from './mutation';

function buildOdometerEdit(odometer) {
  return { type: 'updateHome', fields: { odometer } };
}

function buildServiceEdit(date, odometer) {
  return buildCreateEdit('serviceEvents', randomUUID(), { description: 'Brakes', date, odometer });
}

/** Applies `edits` on 2025-03-01 to a car with no reading and one task with `taskFields`. */
function getDueOdometerAfter(edits, taskFields = {}) {
  const task = buildTask({ odometerInterval: 5000, ...taskFields });
  const state = buildHomeState({ tasks: [task] }, buildCar({ odometer: null }));
  return applyEdits(state, ...edits).records.tasks.get(task.id).dueOdometer;
}

it('keeps an existing due reading', () => {
  expect(getDueOdometerAfter([buildOdometerEdit(61_000)], { dueOdometer: 62_000 })).toBe(62_000);
});

it('gives no due reading to a task without a distance', () => {
  expect(getDueOdometerAfter([buildOdometerEdit(61_000)], { odometerInterval: null })).toBeNull();
});

it('counts from a service of four weeks ago', () => {
  expect(getDueOdometerAfter([buildServiceEdit('2025-02-01', 61_000)])).toBe(66_000);
});

it('does not count from a service of five weeks ago', () => {
  expect(getDueOdometerAfter([buildServiceEdit('2025-01-25', 61_000)])).toBeNull();
});

it('counts from the current reading when an old service was logged first', () => {
  const oldService = buildServiceEdit('2019-05-01', 10_000);

  expect(getDueOdometerAfter([oldService, buildOdometerEdit(61_000)])).toBe(66_000);
});

it('keeps the due reading when the odometer advances', () => {
  expect(getDueOdometerAfter([buildOdometerEdit(61_000), buildOdometerEdit(63_000)])).toBe(66_000);
});

it('keeps a due reading that was not counted from the corrected reading', () => {
  const edits = [buildOdometerEdit(610_000), buildOdometerEdit(61_000)];

  expect(getDueOdometerAfter(edits, { dueOdometer: 100_000 })).toBe(100_000);
});
