import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';

import { addMember, createConfirmedUser, inviteToHome } from '../testing/households';
import type { TestHome } from '../testing/TestHome';
import { HOUSE_FIELDS, type TestUser } from '../testing/TestUser';

/** Adds Sam to `house` with a task, and has Robin invite Alex to a cabin. */
export async function seedMembers(
  transport: ApiTransport,
  alex: TestUser,
  house: TestHome,
): Promise<void> {
  function createDemoUser(displayName: string): Promise<TestUser> {
    const email = displayName + alex.profile.email.replace(/^alex/, '');
    return createConfirmedUser(transport, { displayName, email });
  }

  const sam = await createDemoUser('Sam');
  await addMember(alex, house, sam);
  const task = (await house.fetchRecords('tasks')).find(
    ({ title }) => title === 'Test smoke alarms',
  );
  if (!task) throw new Error('seed has no tasks record named Test smoke alarms');
  await house.updateRecord('tasks', task.id, { assigneeId: sam.profile.id });

  const robin = await createDemoUser('Robin');
  const cabin = await robin.createHome({
    ...HOUSE_FIELDS,
    name: 'Lake cabin',
    city: 'Minocqua',
    region: 'WI',
  });
  await cabin.createRecord('tasks', { title: 'Put the dock in' });
  await inviteToHome(robin, cabin, alex.profile.email);
}
