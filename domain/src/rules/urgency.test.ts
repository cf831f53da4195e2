import { buildTask } from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { getTaskUrgency, isExpiringSoon, listDoneTasks } from './urgency';

describe('getTaskUrgency', () => {
  it.each([
    ['2025-03-09', 'overdue'],
    ['2025-03-10', 'upcoming'],
    ['2025-03-17', 'upcoming'],
    ['2025-03-18', 'later'],
    [null, 'undated'],
  ])('classifies due %s as %s on 2025-03-10', (due, expectedUrgency) => {
    expect(getTaskUrgency(buildTask({ due }), '2025-03-10', null)).toBe(expectedUrgency);
  });

  it('is overdue when the odometer passes the due reading before the due date', () => {
    const task = buildTask({ due: '2025-09-01', dueOdometer: 65_000 });

    expect(getTaskUrgency(task, '2025-03-10', 65_001)).toBe('overdue');
  });
});

describe('listDoneTasks', () => {
  it('lists the latest completion first', () => {
    const olderTask = buildTask({ status: 'done', completedOn: '2025-01-05' });
    const newerTask = buildTask({ status: 'done', completedOn: '2025-02-05' });

    expect(listDoneTasks([olderTask, buildTask(), newerTask])).toEqual([newerTask, olderTask]);
  });
});

describe('isExpiringSoon', () => {
  it.each([
    ['2024-12-31', false],
    ['2025-01-01', true],
    ['2025-03-02', true],
    ['2025-03-03', false],
  ])('for end date %s is %s on 2025-01-01', (endDate, expected) => {
    expect(isExpiringSoon(endDate, '2025-01-01')).toBe(expected);
  });
});
