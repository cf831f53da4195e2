import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import { postMagicLink, postRedemption } from '@gable/mobile/src/services/api/authApi';
import { afterAll } from 'vitest';

import { ServerProcess } from './ServerProcess';
import { TestSmtpServer } from './TestSmtpServer';
import { createEmptyDatabase, dropDatabase } from '../../server/databases';
import { findFreePort } from '../findFreePort';
import { type MagicLinkSecrets, parseMagicLink } from '../mail';
import { TestUser } from '../TestUser';

interface Deployment {
  env: NodeJS.ProcessEnv;
  databaseUrl: string;
  storageDirectory: string;
  smtpServer: TestSmtpServer;
  /** The first instance, which the functions below call. */
  server: ServerProcess;
  /** Another instance on the same database and storage directory. */
  addServer: () => Promise<ServerProcess>;
  /** For an address that has received no mail yet. */
  requestMagicLink: (email: string) => Promise<MagicLinkSecrets>;
  signInByLink: (email?: string) => Promise<TestUser>;
}

/**
 * Gives one Vitest file an unmigrated database, a storage directory and an SMTP server, and removes
 * them after its tests. The tests start the instances.
 */
export async function setUpDeployment(settings: Record<string, string> = {}): Promise<Deployment> {
  const databaseUrl = await createEmptyDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'gable-storage-'));
  const smtpServer = new TestSmtpServer(await findFreePort());
  await smtpServer.startListening();
  const env: NodeJS.ProcessEnv = {
    NODE_ENV: 'production',
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://gable.example',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
    MAIL_FROM: 'Gable <mail@gable.example>',
    STORAGE_DIRECTORY: storageDirectory,
    ...settings,
  };
  const servers: ServerProcess[] = [];
  const server = await addServer();
  const api = new ApiClient(server.transport);

  afterAll(async () => {
    await Promise.all(servers.map((instance) => instance.stopProcess('SIGKILL')));
    await smtpServer.stopListening();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });

  async function addServer(): Promise<ServerProcess> {
    const instance = new ServerProcess(env, await findFreePort());
    servers.push(instance);
    return instance;
  }

  async function requestMagicLink(email: string): Promise<MagicLinkSecrets> {
    await postMagicLink(api, { email, purpose: 'sign_in' });
    const secrets = parseMagicLink(await smtpServer.waitForMessage(email));
    if (!secrets) throw new Error(`first message to ${email} holds no magic link`);
    return secrets;
  }

  async function signInByLink(email = `${randomUUID()}@example.com`): Promise<TestUser> {
    const { token } = await requestMagicLink(email);
    return new TestUser(server.transport, await postRedemption(api, { token }));
  }

  return {
    env,
    databaseUrl,
    storageDirectory,
    smtpServer,
    server,
    addServer,
    requestMagicLink,
    signInByLink,
  };
}
