import { emailSchema, PLAN_IDS } from '@gable/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { runWithConnection } from './db/runWithConnection';
import { profiles } from './db/schema/accounts';
import { runCommand } from './runCommand';

const USAGE = `Usage: DATABASE_URL=<url> npm run set-plan -- <email> <${PLAN_IDS.join('|')}>`;
const argumentsSchema = z.tuple([emailSchema, z.enum(PLAN_IDS)]);

/** The operator's command that sets an account's plan. */
async function setPlan(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
  if (!databaseUrl || !commandArguments) throw new Error(USAGE);
  const [email, planId] = commandArguments;

  await runWithConnection(databaseUrl, async (db) => {
    const { rowCount } = await db.update(profiles).set({ planId }).where(eq(profiles.email, email));
    if (rowCount === 0) throw new Error(`No account has the email ${email}`);
    console.log(`${email} is on the ${planId} plan`);
  });
}

await runCommand(setPlan);
