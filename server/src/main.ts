import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { GIGABYTE } from './document-pages/storageAllowance';
import { createSmtpMailer } from './mail/mailer';
import { runCommand } from './runCommand';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = await buildServer({
    databaseUrl: config.DATABASE_URL,
    publicUrl: config.PUBLIC_URL,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    storageDirectory: config.STORAGE_DIRECTORY,
    allowanceBytesByPlan: {
      free: config.FREE_STORAGE_GB * GIGABYTE,
      plus: config.PLUS_STORAGE_GB * GIGABYTE,
    },
    trustProxy: config.TRUST_PROXY,
    log: { level: 'info' },
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'shutting down');
      void server.close();
    });
  }
  await server.listen({ host: config.HOST, port: config.PORT });
}

await runCommand(startServer);
