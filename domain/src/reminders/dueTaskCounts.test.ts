import { buildCar, buildHomeState, buildTask } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { countDueTasks } from './dueTaskCounts';

it('counts today and the next 7 days as upcoming', () => {
  const tasks = ['2025-02-28', '2025-03-01', '2025-03-08', '2025-03-09'].map((due) =>
    buildTask({ due }),
  );

  expect(countDueTasks(buildHomeState({ tasks }), '2025-03-01')).toEqual({
    overdueCount: 1,
    upcomingCount: 2,
  });
});

it('counts a task past its odometer reading as overdue', () => {
  const car = buildHomeState(
    { tasks: [buildTask({ dueOdometer: 60_000 })] },
    buildCar({ odometer: 60_001 }),
  );

  expect(countDueTasks(car, '2025-03-01').overdueCount).toBe(1);
});
