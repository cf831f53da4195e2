import { expect, it } from 'vitest';

import { resolveProjectStatus } from './projectStatus';

const SCHEDULED_PLAN = { estimateCents: 86_000, scheduledDate: '2025-10-28' };

it.each([
  [null, null, 'draft'],
  [null, '2025-10-28', 'draft'],
  [0, null, 'estimated'],
  [86_000, '2025-10-28', 'scheduled'],
])(
  'derives the status of estimate %s and date %s as %s',
  (estimateCents, scheduledDate, expectedStatus) => {
    expect(resolveProjectStatus('scheduled', { estimateCents, scheduledDate })).toBe(
      expectedStatus,
    );
  },
);

it.each(['done', 'cancelled'])('lets a scheduled project become %s', (status) => {
  expect(resolveProjectStatus('scheduled', SCHEDULED_PLAN, status)).toBe(status);
});

it('refuses to close an estimated project', () => {
  const plan = { ...SCHEDULED_PLAN, scheduledDate: null };

  expect(() => resolveProjectStatus('estimated', plan, 'done')).toThrow('from estimated to done');
});

it('keeps a done project done when its date is cleared', () => {
  expect(resolveProjectStatus('done', { ...SCHEDULED_PLAN, scheduledDate: null })).toBe('done');
});

it('refuses to reopen a cancelled project', () => {
  expect(() => resolveProjectStatus('cancelled', SCHEDULED_PLAN, 'scheduled')).toThrow(
    'from cancelled to scheduled',
  );
});
