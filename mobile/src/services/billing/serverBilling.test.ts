import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

import { createServerBilling } from './serverBilling';

it('reports that purchases are unavailable', async () => {
  const billing = createServerBilling((await TestUser.signUp(new FakeApi())).api);

  expect(await billing.purchase('plus')).toBe('unavailable');
});

it('keeps the plan after a purchase attempt', async () => {
  const billing = createServerBilling((await TestUser.signUp(new FakeApi())).api);

  await billing.purchase('plus');

  expect((await billing.getEntitlements()).planId).toBe('free');
});
