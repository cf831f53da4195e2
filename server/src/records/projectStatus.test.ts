import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const { transport } = await setUpTestServer();
const { user, home } = await createOwnerWithHome(transport);

const PLAN = { estimateCents: 86_000, scheduledDate: '2025-10-28' };
const FIELDS_BY_STATUS = {
  draft: {},
  estimated: { estimateCents: 86_000 },
  scheduled: PLAN,
  done: { ...PLAN, status: 'done' },
};

async function patchProject(initialStatus, changes) {
  const projectId = await home.createRecord('projects', {
    title: 'Roof',
    ...FIELDS_BY_STATUS[initialStatus],
  });
  return user.sendRequest('PATCH', `/projects/${projectId}`, changes);
}

it.each([
  ['draft', { estimateCents: 0 }, 'estimated'],
  ['estimated', { scheduledDate: '2025-10-28' }, 'scheduled'],
  ['scheduled', { scheduledDate: null }, 'estimated'],
  ['scheduled', { status: 'done' }, 'done'],
  ['scheduled', { status: 'cancelled' }, 'cancelled'],
])('moves a %s project with %j to %s', async (initialStatus, changes, expectedStatus) => {
  expect((await patchProject(initialStatus, changes)).body.status).toBe(expectedStatus);
});

it.each([
  ['draft', 'done'],
  ['draft', 'scheduled'],
  ['estimated', 'cancelled'],
  ['done', 'scheduled'],
  ['done', 'cancelled'],
])('refuses to move a %s project to %s', async (initialStatus, status) => {
  expect(await patchProject(initialStatus, { status })).toMatchObject({
    status: 409,
    body: { code: 'invalid_status_transition' },
  });
});
