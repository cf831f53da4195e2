import { SessionManager } from '@gable/mobile/src/services/session/SessionManager';

import { SAMPLE_JPEG } from './sampleFiles';
import type { TestDevice } from './TestDevice';
import type { TestHome } from './TestHome';

/** Takes `device` offline, and quits its app with one page of a document "Deed" in the queue. */
export async function enqueuePageOffline(device: TestDevice, home: TestHome): Promise<void> {
  const documentId = await home.createRecord('documents', { title: 'Deed' });
  const sessionManager = new SessionManager(device.services);
  await sessionManager.restoreSession();
  const account = sessionManager.getAccount();
  if (!account) throw new Error('device has no stored session');
  await account.syncLoop.refreshAll();
  device.setOnline(false);
  const uri = device.fileStore.addExternalFile(SAMPLE_JPEG);
  await account.files.pageEditor.addPages({ homeId: home.id, documentId }, [uri]);
  await sessionManager.suspendSession();
}
