import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { idSchema } from '@gable/domain';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Task } from 'graphile-worker';
import { z } from 'zod';

import type { JobName } from './enqueueJob';
import { purgeExpiredData } from './purgeExpiredData';
import { type Database, removeQueryParameters } from '../db/database';
import { removeHomeFiles } from '../document-pages/fileRemoval';
import { sendInviteMail } from '../mail/inviteMail';
import { sendMagicLinkMail } from '../mail/magicLinkMail';
import type { Server, ServerContext } from '../serverContext';

type ScheduledJobName = 'purge_expired_data' | 'unlock_abandoned_jobs';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1_000;
const ABANDONED_JOB_MINUTES = 5;
/** The purge is daily at 08:00 UTC. `fill` backfills a run that was missed during downtime. */
const CRONTAB = `
0 8 * * * purge_expired_data ?fill=1d
* * * * * unlock_abandoned_jobs
`;

const payloadSchema = z.object({ rowId: idSchema });

/** Graphile Worker itself waits four hours before it retries the jobs of a killed process. */
async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${ABANDONED_JOB_MINUTES})
        and task_identifier <> 'purge_expired_data' -- A live purge can take longer.
    ))
  `);
}

function buildTaskList(context: ServerContext): Record<JobName | ScheduledJobName, Task> {
  function createTask(runJob: (context: ServerContext, rowId: string) => Promise<void>): Task {
    return (payload) =>
      runJob(context, payloadSchema.parse(payload).rowId).catch((error: Error) => {
        // The worker logs and stores the message of a job's error.
        throw removeQueryParameters(error);
      });
  }

  return {
    send_magic_link: createTask(sendMagicLinkMail),
    send_invite: createTask(sendInviteMail),
    remove_home_files: createTask(removeHomeFiles),
    purge_expired_data: () => purgeExpiredData(context),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(context.db),
  };
}

function createJobLogger(log: FastifyBaseLogger): Logger {
  const methodByLevel = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;
  return new Logger(() => (level, message) => log[methodByLevel[level]](message));
}

/** Resolves after `signal` aborts, or after the runner has failed to record a job's result. */
async function runJobs(
  context: ServerContext,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  await unlockAbandonedJobs(context.db);
  const runner = await run({
    pgPool: context.db.$client,
    taskList: buildTaskList(context),
    crontab: CRONTAB,
    concurrency: CONCURRENT_JOB_COUNT,
    logger: createJobLogger(log),
    noHandleSignals: true,
    // Without batching, a failure to record a result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const abortListener = addAbortListener(signal, () => {
    runner.stop().catch((error: unknown) => log.warn({ err: error }, 'stopping the runner failed'));
  });
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}

async function runJobLoop(
  context: ServerContext,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runJobs(context, log, signal);
    } catch (error) {
      log.error({ err: error }, 'job runner failed');
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}

/** Runs jobs for as long as the server does. Instances share the queue, and each job runs on one. */
export function registerJobRunner(server: Server, context: ServerContext): void {
  const stopController = new AbortController();
  let runningLoop = Promise.resolve();
  server.addHook('onReady', (done) => {
    runningLoop = runJobLoop(context, server.log, stopController.signal);
    done();
  });
  // onClose hooks run in reverse order, so the pool is still open.
  server.addHook('onClose', async () => {
    stopController.abort();
    await runningLoop;
  });
}
