import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

import cors from '@fastify/cors';
import { buildServer, type ServerOptions } from '@gable/server/buildServer';
import type { Server } from '@gable/server/serverContext';

import { Mailbox, registerMailboxRoute } from './mailbox';

/** Without `mailer`, mail goes to the mailbox only. */
type DevServerOptions = Omit<ServerOptions, 'mailer'> & Partial<Pick<ServerOptions, 'mailer'>>;

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs the PDF process from its TypeScript source, so that development needs no build. */
const PDF_PROCESS_ARGUMENTS = [
  `--import=${pathToFileURL(resolveModule('tsx')).href}`,
  resolveModule('@gable/server/document-pages/pdfProcess'),
];

/** The production server, plus CORS for the browser preview and a mailbox. */
export async function buildDevServer(options: DevServerOptions): Promise<Server> {
  const mailbox = new Mailbox(options.mailer);
  const server = await buildServer({
    ...options,
    mailer: mailbox,
    pdfRenderer: { nodeArguments: PDF_PROCESS_ARGUMENTS, ...options.pdfRenderer },
  });
  await server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 3600,
  });
  registerMailboxRoute(server, mailbox, options.databaseUrl);
  return server;
}
