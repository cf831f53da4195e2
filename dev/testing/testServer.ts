import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';
import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';
import type { ServerOptions } from '@gable/server/buildServer';
import type { Server } from '@gable/server/serverContext';

import { findFreePort } from './findFreePort';
import { buildDevServer } from '../server/buildDevServer';
import { createTemporaryDatabase, dropDatabase } from '../server/databases';
import { runQuery } from '../server/runQuery';

export interface TestServer {
  server: Server;
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  transport: ApiTransport;
  runQuery: (text: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  stopServer: () => Promise<void>;
}

/** The real server on a loopback port. Unless `databaseUrl` is given, it has its own database. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}): Promise<TestServer> {
  const databaseUrl = overrides.databaseUrl ?? (await createTemporaryDatabase());
  const storageDirectory =
    overrides.storageDirectory ?? (await mkdtemp(path.join(tmpdir(), 'gable-storage-')));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const server = await buildDevServer({
    databaseUrl,
    storageDirectory,
    publicUrl: url,
    log: { level: 'error' },
    ...overrides,
  });
  await server.listen({ host: '127.0.0.1', port });

  return {
    server,
    url,
    databaseUrl,
    storageDirectory,
    transport: createHttpTransport(url),
    runQuery: (text, values) => runQuery(databaseUrl, text, values),
    stopServer: async () => {
      await server.close();
      if (!overrides.storageDirectory) await rm(storageDirectory, { recursive: true, force: true });
      if (!overrides.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}
