import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

import { createServerBilling } from './serverBilling';

it('reports that purchases are unavailable, and keeps the plan', async () => {
  const billing = createServerBilling((await TestUser.signUp(new FakeApi())).api);

  expect(await billing.purchase('plus')).toBe('unavailable');
  expect((await billing.getEntitlements()).planId).toBe('free');
});
