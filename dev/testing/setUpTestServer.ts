import type { ServerOptions } from '@gable/server/buildServer';
import { afterAll } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** Starts a server for one Vitest file, and stops it after the file's tests. */
export async function setUpTestServer(overrides?: Partial<ServerOptions>): Promise<TestServer> {
  const testServer = await startTestServer(overrides);
  afterAll(testServer.stopServer);
  return testServer;
}
