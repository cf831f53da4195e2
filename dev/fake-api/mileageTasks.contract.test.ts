import { toCalendarDate } from '@gable/domain';
import { describe, expect, it } from 'vitest';

import { setUpContractTransports } from '../testing/setUpContractTransports';
import { CAR_FIELDS, createOwnerWithHome } from '../testing/TestUser';

const transports = await setUpContractTransports();
const TODAY = toCalendarDate(new Date());

describe.each(transports)('%s, for a car with no reading', (_name, transport) => {
  async function createMileageTask() {
    const { home } = await createOwnerWithHome(transport, { ...CAR_FIELDS, odometer: null });
    const taskId = await home.createRecord('tasks', {
      title: 'Change the oil',
      odometerInterval: 5000,
    });
    const fetchTask = async () =>
      (await home.fetchRecords('tasks')).find(({ id }) => id === taskId);
    return { home, taskId, fetchTask };
  }

  it('sets the due reading from an edit of the car', async () => {
    const { home, fetchTask } = await createMileageTask();

    await home.saveEdits([{ type: 'updateHome', fields: { odometer: 61_000 } }]);

    expect(await fetchTask()).toMatchObject({ dueOdometer: 66_000 });
  });

  it('sets the due reading from a logged service', async () => {
    const { home, fetchTask } = await createMileageTask();

    await home.createRecord('serviceEvents', {
      description: 'Alignment',
      date: TODAY,
      odometer: 61_000,
    });

    expect(await fetchTask()).toMatchObject({ dueOdometer: 66_000 });
  });

  it('sets the due reading from the completion of another task', async () => {
    const { home, fetchTask } = await createMileageTask();
    const recordId = await home.createRecord('tasks', { title: 'Rotate tires' });

    await home.saveEdits([
      { type: 'completeTask', recordId, completedOn: TODAY, odometer: 61_000 },
    ]);

    expect(await fetchTask()).toMatchObject({ dueOdometer: 66_000 });
  });

  it('moves the next due reading when a mistyped completion reading is corrected', async () => {
    const { home, taskId } = await createMileageTask();
    await home.saveEdits([
      { type: 'completeTask', recordId: taskId, completedOn: TODAY, odometer: 610_000 },
    ]);

    await home.saveEdits([{ type: 'updateHome', fields: { odometer: 61_000 } }]);

    const tasks = await home.fetchRecords('tasks');
    expect(tasks.find(({ status }) => status === 'open').dueOdometer).toBe(66_000);
  });

  it('stores the reading of a completion on the done task', async () => {
    const { home, taskId, fetchTask } = await createMileageTask();

    await home.saveEdits([
      { type: 'completeTask', recordId: taskId, completedOn: TODAY, odometer: 61_000 },
    ]);

    expect(await fetchTask()).toMatchObject({ status: 'done', completedOdometer: 61_000 });
  });
});
