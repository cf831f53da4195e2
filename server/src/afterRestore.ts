import { resetAfterRestore } from './db/resetAfterRestore';
import { runCommand } from './runCommand';

/** The operator's command to run between pg_restore and the server's start. */
async function runAfterRestore(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('Usage: DATABASE_URL=<url> npm run after-restore');
  await resetAfterRestore(databaseUrl);
  console.log(
    'Replaced the sync epoch, and cleared sessions, sign-in links, share links and queued mail',
  );
}

await runCommand(runAfterRestore);
