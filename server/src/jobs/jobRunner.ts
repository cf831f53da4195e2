import { idSchema } from '@gable/domain';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { z } from 'zod';

import type { JobName } from './enqueueJob';
import { purgeExpiredData } from './purgeExpiredData';
import { removeHomeFiles } from '../document-pages/fileRemoval';
import { sendInviteMail } from '../mail/inviteMail';
import { sendMagicLinkMail } from '../mail/magicLinkMail';
import type { Server, ServerContext } from '../serverContext';

const CONCURRENT_JOB_COUNT = 4;
/** Daily at 08:00 UTC. `fill` makes up for a run that fell in a downtime. */
const CRONTAB = '0 8 * * * purge_expired_data ?fill=1d';

const payloadSchema = z.object({ rowId: idSchema });

function buildTaskList(context: ServerContext): Record<JobName | 'purge_expired_data', Task> {
  return {
    send_magic_link: (payload) => sendMagicLinkMail(context, payloadSchema.parse(payload).rowId),
    send_invite: (payload) => sendInviteMail(context, payloadSchema.parse(payload).rowId),
    remove_home_files: (payload) => removeHomeFiles(context, payloadSchema.parse(payload).rowId),
    purge_expired_data: () => purgeExpiredData(context),
  };
}

function createJobLogger(log: FastifyBaseLogger): Logger {
  const methodByLevel = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;
  return new Logger(() => (level, message) => log[methodByLevel[level]](message));
}

/** Runs jobs for as long as the server does. Instances share the queue, and each job runs on one. */
export function registerJobRunner(server: Server, context: ServerContext): void {
  let runner: Runner | undefined;
  server.addHook('onReady', async () => {
    runner = await run({
      pgPool: context.db.$client,
      taskList: buildTaskList(context),
      crontab: CRONTAB,
      concurrency: CONCURRENT_JOB_COUNT,
      logger: createJobLogger(server.log),
      noHandleSignals: true,
    });
  });
  server.addHook('preClose', async () => runner?.stop());
}
