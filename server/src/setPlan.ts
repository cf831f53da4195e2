import { emailSchema, PLAN_IDS } from '@gable/domain';
import { eq } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { z } from 'zod';

import { CONNECTION_TIMEOUT_MS } from './db/database';
import { profiles } from './db/schema/accounts';
import { runCommand } from './runCommand';

const USAGE = `Usage: DATABASE_URL=<url> npm run set-plan -- <email> <${PLAN_IDS.join('|')}>`;
const argumentsSchema = z.tuple([emailSchema, z.enum(PLAN_IDS)]);

/** The operator's command that sets an account's plan. */
async function setPlan(): Promise<void> {
  const connectionString = process.env.DATABASE_URL;
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!connectionString || !commandArguments) throw new Error(USAGE);
  const [email, planId] = commandArguments;

  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const db = drizzle({ client, casing: 'snake_case' });
    const { rowCount } = await db.update(profiles).set({ planId }).where(eq(profiles.email, email));
    if (rowCount === 0) throw new Error(`No account has the email ${email}`);
    console.log(`${email} is on the ${planId} plan`);
  } finally {
    await client.end();
  }
}

await runCommand(setPlan);
