import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';

import { copyOcrAssets } from './copyOcrAssets';
import { spawnExpo } from './expoCli';
import { DEMO_EMAIL, seedDemoHousehold } from '../seed/seedDemoHousehold';
import { buildDevServer } from '../server/buildDevServer';
import { getDevDatabaseUrl, prepareDatabase } from '../server/databases';
import { consoleMailer } from '../server/mailbox';
import { runQuery, SetupError } from '../server/runQuery';
import { TEST_PASSWORD } from '../testing/TestUser';

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

async function startDev(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  const {
    HOST = '0.0.0.0',
    PORT = '3000',
    METRO_PORT = '8081',
    PREVIEW_PORT = '8082',
  } = process.env;
  const lanAddress = findLanAddress();
  const publicHost = HOST === '127.0.0.1' || HOST === 'localhost' ? HOST : lanAddress;

  await prepareDatabase(databaseUrl);
  let isSeeded = (await runQuery(databaseUrl, 'select from profiles limit 1')).length > 0;
  const server = await buildDevServer({
    databaseUrl,
    publicUrl: `http://${publicHost}:${PORT}`,
    // One directory for each database, so that two databases never share files.
    storageDirectory: path.join(
      import.meta.dirname,
      '../../.dev-data',
      new URL(databaseUrl).pathname,
    ),
    // The seed redeems its own codes, so its mail is not printed.
    mailer: {
      sendMail: (message) => (isSeeded ? consoleMailer.sendMail(message) : Promise.resolve()),
    },
    log: { level: 'warn' },
  });
  await server.listen({ host: HOST, port: Number(PORT) }).catch((error: Error) => {
    throw new SetupError(`Cannot start the API (${error.message}): set PORT to a free port.`);
  });

  if (!isSeeded) {
    await seedDemoHousehold(createHttpTransport(`http://127.0.0.1:${PORT}`), DEMO_EMAIL);
    isSeeded = true;
  }

  await copyOcrAssets();
  const environment = { EXPO_PUBLIC_API_PORT: PORT };
  const bundlers = [
    spawnExpo('mobile', ['start', '--dev-client', '--port', METRO_PORT], environment),
    spawnExpo('dev', ['start', '--port', PREVIEW_PORT], environment),
  ];

  function stopDev(): void {
    for (const bundler of bundlers) bundler.kill();
    void server.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopDev);
  for (const bundler of bundlers) bundler.once('exit', stopDev);

  console.log(`
Gable is running.
  Browser preview   http://localhost:${PREVIEW_PORT}
  API               http://localhost:${PORT}
  Metro for phones  http://${lanAddress}:${METRO_PORT}
  Demo login        ${DEMO_EMAIL} / ${TEST_PASSWORD}
`);
}

try {
  await startDev();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
