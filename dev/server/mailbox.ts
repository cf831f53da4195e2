import { setTimeout } from 'node:timers/promises';

import { DomainError } from '@gable/domain';
import type { Mailer, MailMessage } from '@gable/server/mail/mailer';
import type { Server } from '@gable/server/serverContext';
import { z } from 'zod';

import { runQuery } from './runQuery';

const POLL_INTERVAL_MS = 20;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::ffff:127.0.0.1', '::1'];

/** Stands in for SMTP in `npm run dev`. */
export const consoleMailer: Mailer = {
  sendMail: ({ to, subject, text }) => {
    console.log(
      `\nMail to ${to}: ${subject}\n${text.replaceAll('\n\n', '\n').replace(/^/gm, '  ')}`,
    );
    return Promise.resolve();
  },
};

/** Keeps each message that `nextMailer`, if there is one, has accepted. */
export class Mailbox implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly nextMailer?: Mailer) {}

  async sendMail(message: MailMessage): Promise<void> {
    await this.nextMailer?.sendMail(message);
    this.messages.push(message);
  }
}

async function waitForMailJobs(databaseUrl: string): Promise<void> {
  const query =
    "select from graphile_worker.jobs where task_identifier like 'send%' and last_error is null";
  while ((await runQuery(databaseUrl, query)).length > 0) await setTimeout(POLL_INTERVAL_MS);
}

/** Lets the seed and tests in other processes read `mailbox`. Only loopback callers are answered. */
export function registerMailboxRoute(server: Server, mailbox: Mailbox, databaseUrl: string): void {
  server.get(
    '/dev/mail',
    {
      config: { isPublic: true },
      schema: {
        summary: 'List the mail sent to an address (development server only)',
        querystring: z.object({ to: z.string() }),
      },
    },
    async ({ query, socket }) => {
      if (!LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '')) {
        throw new DomainError('not_found', 'the mailbox answers loopback addresses only');
      }
      await waitForMailJobs(databaseUrl);
      return mailbox.messages.filter((message) => message.to === query.to);
    },
  );
}
