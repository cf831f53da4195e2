import { randomUUID } from 'node:crypto';

import {
  applyEdits,
  buildCar,
  buildHome,
  buildHomeState,
  buildItem,
  buildTask,
} from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { buildMaintenancePlan, buildPlanEdits } from './maintenancePlan';
import { findItemSuggestion, listChecklistSuggestions } from './suggestions';
import { MAX_ODOMETER } from '../limits';

function getRecords(state) {
  return { homeKind: state.home.kind, ...state.records };
}

/** Plans the entries in `names`, or the whole checklist. */
function planEntries(state, { names, today = '2025-03-01' } = {}) {
  const suggestions = listChecklistSuggestions(getRecords(state)).filter(
    ({ entry }) => !names || names.includes(entry.name),
  );
  return buildMaintenancePlan(suggestions, state.home, today);
}

function planTask(title, home, today) {
  return planEntries(buildHomeState({}, home), { today })
    .flatMap((entry) => entry.tasks)
    .find((task) => task.title === title);
}

function applyChecklist(state, names) {
  return applyEdits(state, ...buildPlanEdits(planEntries(state, { names }), randomUUID));
}

it.each([
  ['Tune up furnace', 'US', '2025-01-15', '2025-09'],
  ['Tune up furnace', 'US', '2025-10-01', '2026-09'],
  ['Tune up furnace', 'AU', '2025-01-15', '2025-03'],
  ['Service air conditioner', 'NZ', '2025-01-15', '2025-10'],
  ['Clean gutters', 'US', '2025-12-01', '2026-05'],
  ['Clean gutters', 'US', '2025-06-01', '2025-11'],
])('schedules "%s" in %s on %s for %s', (title, country, today, expectedMonth) => {
  expect(planTask(title, buildHome({ country }), today).due.slice(0, 7)).toBe(expectedMonth);
});

it('keeps a seasonal task in the current month when its season is ending', () => {
  expect(planTask('Tune up furnace', buildHome(), '2025-09-29').due).toBe('2025-09-30');
});

it('starts tasks without a season one week apart, the most frequent first', () => {
  const plan = planEntries(buildHomeState(), {
    names: ['Water heater', 'Sump pump', 'Dishwasher'],
  });

  expect(plan.flatMap((entry) => entry.tasks)).toMatchObject([
    { title: 'Flush water heater', due: '2025-03-18' },
    { title: 'Test sump pump', due: '2025-03-11' },
    { title: 'Clean dishwasher filter', due: '2025-03-04' },
  ]);
});

it('starts a daily task on the next day', () => {
  expect(planTask('Walk the dog', buildHome(), '2025-03-01').due).toBe('2025-03-02');
});

it.each(['2024-02-29', '2025-04-30', '2025-10-31', '2025-12-31'])(
  'plans no overdue task on %s',
  (today) => {
    const tasks = planEntries(buildHomeState(), { today }).flatMap((entry) => entry.tasks);

    expect(tasks.filter((task) => task.due < today)).toEqual([]);
  },
);

it.each([
  ['mi', 61_240, { odometerInterval: 5000, dueOdometer: 65_000 }],
  ['km', 61_240, { odometerInterval: 8000, dueOdometer: 64_000 }],
  ['mi', null, { odometerInterval: 5000, dueOdometer: null }],
  ['mi', MAX_ODOMETER, { dueOdometer: MAX_ODOMETER }],
])('schedules an oil change in %s from the reading %s', (odometerUnit, odometer, expected) => {
  expect(planTask('Change the oil', buildCar({ odometer, odometerUnit }))).toMatchObject(expected);
});

it('repeats a mileage task from its completion', () => {
  expect(planTask('Change the oil', buildCar()).recurrenceBasis).toBe('completion');
});

it('links the tasks to the item that it creates', () => {
  const { records } = applyChecklist(buildHomeState(), ['Dryer']);
  const [item] = records.items.values();

  expect([...records.tasks.values()]).toMatchObject([
    { title: 'Clean dryer vent', itemId: item.id },
  ]);
});

it('creates no item for recurring work', () => {
  expect(applyChecklist(buildHomeState(), ['Gutters']).records.items.size).toBe(0);
});

it('adds the tasks to an existing item of the same kind', () => {
  const item = buildItem({ name: 'Gas dryer' });

  const { records } = applyChecklist(buildHomeState({ items: [item] }), ['Dryer']);

  expect([...records.items.keys()]).toEqual([item.id]);
  expect([...records.tasks.values()]).toMatchObject([{ itemId: item.id }]);
});

it.each([buildHome(), buildCar({ odometer: 100 })])(
  'adds nothing to a $kind the second time',
  (home) => {
    const state = applyChecklist(buildHomeState({}, home));

    expect(buildPlanEdits(planEntries(state), randomUUID)).toEqual([]);
  },
);

it('suggests the tasks again for a second item of the same kind', () => {
  const [firstItem, secondItem] = [buildItem({ name: 'Dryer' }), buildItem({ name: 'Dryer 2' })];
  const state = buildHomeState({
    items: [firstItem, secondItem],
    tasks: [buildTask({ title: 'Clean dryer vent', itemId: firstItem.id })],
  });

  expect(findItemSuggestion(firstItem, getRecords(state))).toBeUndefined();
  expect(findItemSuggestion(secondItem, getRecords(state)).missingTasks).toHaveLength(1);
});
