import { entitlementsSchema, PLAN_IDS } from '@gable/domain';

import { getStorageUsage } from '../document-pages/storageAllowance';
import type { Server, ServerContext } from '../serverContext';

export function registerEntitlementsRoute(
  server: Server,
  { db, allowanceBytesByPlan }: ServerContext,
): void {
  const plans = PLAN_IDS.map((planId) => ({
    planId,
    allowanceBytes: allowanceBytesByPlan[planId],
  }));

  server.get(
    '/me/entitlements',
    {
      schema: {
        summary: "Get the caller's plan and storage use",
        response: { 200: entitlementsSchema },
      },
    },
    async ({ session }) => ({
      ...(await getStorageUsage(db, allowanceBytesByPlan, session.userId)),
      plans,
    }),
  );
}
