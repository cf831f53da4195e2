import {
  buildHomeState,
  buildProject,
  buildServiceEvent,
  buildTask,
} from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { listContractorJobs } from './contractors';

const contractorId = 'dane-heating';
const doneFields = { contractorId, title: 'Tune-up', status: 'done' };

it('lists service events, done tasks and done projects, newest first', () => {
  const { records } = buildHomeState({
    serviceEvents: [buildServiceEvent({ contractorId, date: '2025-02-01' })],
    tasks: [buildTask({ contractorId, status: 'done', completedOn: '2025-01-01' })],
    projects: [buildProject({ contractorId, status: 'done', scheduledDate: '2025-03-01' })],
  });

  expect(listContractorJobs(records, contractorId).map((job) => job.type)).toEqual([
    'project',
    'serviceEvent',
    'task',
  ]);
});

it.each([
  ['an open task', { tasks: [buildTask({ contractorId })] }],
  ['a cancelled project', { projects: [buildProject({ contractorId, status: 'cancelled' })] }],
  [
    'the work of another contractor',
    { serviceEvents: [buildServiceEvent({ contractorId: 'other' })] },
  ],
  [
    'a deleted service event',
    { serviceEvents: [buildServiceEvent({ contractorId, deletedAt: '2025-03-01T00:00:00.000Z' })] },
  ],
])('omits %s', (_name, recordLists) => {
  expect(listContractorJobs(buildHomeState(recordLists).records, contractorId)).toEqual([]);
});

it.each([
  ['task', { tasks: [buildTask({ ...doneFields, completedOn: '2025-03-01' })] }],
  ['project', { projects: [buildProject({ ...doneFields, scheduledDate: '2025-03-01' })] }],
])('lists only the service event of a logged %s', (_name, recordLists) => {
  const event = buildServiceEvent({ contractorId, description: 'Tune-up', date: '2025-03-01' });
  const { records } = buildHomeState({ ...recordLists, serviceEvents: [event] });

  expect(listContractorJobs(records, contractorId)).toMatchObject([{ event }]);
});
