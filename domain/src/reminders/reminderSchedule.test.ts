import { randomUUID } from 'node:crypto';

import {
  buildCar,
  buildDocument,
  buildHomeState,
  buildItem,
  buildTask,
  TEST_HOME_ID,
  TEST_USER_ID,
} from '@gable/dev/testing/builders';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { listDueEntries } from './dueEntries';
import { buildReminderSchedule } from './reminderSchedule';
import { addDays } from '../values/calendarDate';

const TODAY = '2025-03-01';

function scheduleHomes(...homes) {
  return buildReminderSchedule(listDueEntries(homes, TEST_USER_ID), TODAY, 9);
}

function scheduleRecords(records) {
  return scheduleHomes(buildHomeState(records));
}

afterEach(() => vi.unstubAllEnvs());

it('names a single task and targets it', () => {
  const task = buildTask({ title: 'Clean gutters', due: '2025-03-04' });

  expect(scheduleRecords({ tasks: [task] })).toMatchObject([
    {
      date: '2025-03-04',
      title: 'Clean gutters',
      body: 'Due today · Maple Street',
      target: { type: 'record', homeId: TEST_HOME_ID, table: 'tasks', recordId: task.id },
    },
  ]);
});

it('targets the task list for several tasks of one home', () => {
  const tasks = ['Mow', 'Dust', 'Rake', 'Sweep', 'Weed'].map((title) =>
    buildTask({ title, due: TODAY }),
  );

  expect(scheduleRecords({ tasks })).toMatchObject([
    {
      title: '5 tasks due today · Maple Street',
      body: 'Dust · Mow · Rake · 2 more',
      target: { type: 'taskList', homeId: TEST_HOME_ID },
    },
  ]);
});

it('merges one day of several homes into one reminder', () => {
  const house = buildHomeState({ items: [buildItem({ warrantyEnd: '2025-03-31' })] });
  const car = buildHomeState(
    { tasks: [buildTask({ title: 'Change oil', due: TODAY })] },
    buildCar({ id: randomUUID() }),
  );

  expect(scheduleHomes(house, car)).toMatchObject([
    {
      title: '2 reminders for today',
      body: 'Furnace (warranty ending) · Change oil',
      target: { type: 'dueList', date: TODAY },
    },
  ]);
});

it.each([
  ['done', { status: 'done' }],
  ['deleted', { deletedAt: '2025-03-01T00:00:00.000Z' }],
  ['undated', { due: null }],
  ['overdue', { due: '2025-02-28' }],
])('omits a task that is %s', (_state, fields) => {
  expect(scheduleRecords({ tasks: [buildTask({ due: TODAY, ...fields })] })).toEqual([]);
});

it("includes the user's task and omits another member's", () => {
  const sam = {
    membershipId: randomUUID(),
    userId: randomUUID(),
    displayName: 'Sam',
    role: 'member',
  };
  const house = buildHomeState({
    tasks: [
      buildTask({ title: 'Mow', due: TODAY, assigneeId: TEST_USER_ID }),
      buildTask({ title: 'Rake', due: TODAY, assigneeId: sam.userId }),
    ],
  });

  expect(scheduleHomes({ ...house, members: [...house.members, sam] })).toMatchObject([
    { title: 'Mow' },
  ]);
});

it.each([
  ['Warranty', { items: [buildItem({ warrantyEnd: '2025-06-01' })] }],
  ['Warranty', { documents: [buildDocument({ type: 'warranty', expiresOn: '2025-06-01' })] }],
  ['Policy', { documents: [buildDocument({ type: 'insurance', expiresOn: '2025-06-01' })] }],
])('schedules a %s 30 days before it ends', (noun, records) => {
  expect(scheduleRecords(records)).toMatchObject([
    { date: '2025-05-02', body: `${noun} ends in 30 days · Maple Street` },
  ]);
});

it("counts an item's warranty and its document once", () => {
  const item = buildItem({ warrantyEnd: '2025-06-01' });
  const document = buildDocument({ type: 'warranty', expiresOn: '2025-06-01', itemId: item.id });

  expect(scheduleRecords({ items: [item], documents: [document] })).toMatchObject([
    { title: 'Furnace' },
  ]);
});

it.each([60, 61])('keeps the nearest 60 of %i days', (dayCount) => {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, index));
  const tasks = dates.map((due) => buildTask({ due })).reverse();

  expect(scheduleRecords({ tasks }).map(({ date }) => date)).toEqual(dates.slice(0, 60));
});

it.each([
  ['America/Toronto', '2025-03-08', '2025-03-08T14:00:00Z'],
  ['America/Toronto', '2025-03-09', '2025-03-09T13:00:00Z'],
  ['Pacific/Auckland', '2025-03-09', '2025-03-08T20:00:00Z'],
])('triggers at 9:00 in %s on %s', (timeZone, due, expectedInstant) => {
  vi.stubEnv('TZ', timeZone);

  expect(scheduleRecords({ tasks: [buildTask({ due })] })[0].triggerAtMs).toBe(
    Date.parse(expectedInstant),
  );
});

describe("a reminder's id", () => {
  const task = buildTask({ due: TODAY });
  const getId = (fields) => scheduleRecords({ tasks: [{ ...task, ...fields }] })[0].id;

  it('ignores a field that the reminder does not show', () => {
    expect(getId({ notes: 'MERV 11' })).toBe(getId({}));
  });

  it('changes with the title', () => {
    expect(getId({ title: 'Renamed' })).not.toBe(getId({}));
  });
});
