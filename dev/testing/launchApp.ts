import type { Account } from '@gable/mobile/src/services/session/Account';
import { SessionManager } from '@gable/mobile/src/services/session/SessionManager';
import { onTestFinished } from 'vitest';

import type { TestDevice } from './TestDevice';

interface LaunchedApp {
  sessionManager: SessionManager;
  account: Account;
}

/** Starts the app's services, without screens, on a signed-in device. They stop with the test. */
export async function launchApp(device: TestDevice): Promise<LaunchedApp> {
  const sessionManager = new SessionManager(device.services);
  onTestFinished(() => sessionManager.suspendSession());
  await sessionManager.restoreSession();
  const account = sessionManager.getAccount();
  if (!account) {
    throw new Error(`session status is ${sessionManager.store.getState().status}, not signedIn`);
  }
  return { sessionManager, account };
}
