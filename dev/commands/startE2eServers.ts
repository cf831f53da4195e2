import { once } from 'node:events';

import { startPreviewServer } from '../testing/previewServer';
import { startTestServer } from '../testing/testServer';

const apiServer = await startTestServer();
try {
  const previewServer = await startPreviewServer(apiServer.url);
  // playwright.config.ts reads this line.
  console.log(
    `api=${apiServer.url} database=${apiServer.databaseUrl} preview=${previewServer.url}`,
  );
  await once(process, 'SIGTERM');
  await previewServer.stopServer();
} finally {
  await apiServer.stopServer();
}
