import { describe, expect, it } from 'vitest';

import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome } from '../testing/TestUser';

const transports = await setUpContractTransports();

describe.each(transports)('%s', (_name, transport) => {
  async function createSkippedTask() {
    const { home } = await createOwnerWithHome(transport);
    const recordId = await home.createRecord('tasks', {
      title: 'Test alarms',
      due: '2025-01-31',
      recurrence: 'monthly',
    });
    await home.saveEdits([{ type: 'skipTask', recordId, skippedOn: '2025-01-30' }]);
    return { home, recordId };
  }

  it('skips an occurrence once when a second phone skips it too', async () => {
    const { home, recordId } = await createSkippedTask();

    await home.saveEdits([{ type: 'skipTask', recordId, skippedOn: '2025-02-02' }]);

    expect(await home.fetchRecords('tasks')).toMatchObject([{ due: '2025-02-28', anchorDay: 31 }]);
  });

  it('keeps a second phone’s completion of a skipped occurrence', async () => {
    const { home, recordId } = await createSkippedTask();

    await home.saveEdits([{ type: 'completeTask', recordId, completedOn: '2025-02-02' }]);

    const tasks = await home.fetchRecords('tasks');
    expect(tasks.map(({ status, due }) => `${status} ${due}`).sort()).toEqual([
      'done 2025-01-31',
      'open 2025-02-28',
    ]);
  });
});
