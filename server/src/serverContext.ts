import type { IncomingMessage, Server as HttpServer, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Authenticator } from './auth/authentication';
import type { Database } from './db/database';
import type { PageStorage } from './document-pages/PageStorage';
import type { PdfRenderer } from './document-pages/PdfRenderer';
import type { AllowanceBytesByPlan } from './document-pages/storageAllowance';
import type { ChangeNotifier } from './homes/ChangeNotifier';
import type { Mailer } from './mail/mailer';

export type Server = FastifyInstance<
  HttpServer,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What the routes share. */
export interface ServerContext {
  db: Database;
  changeNotifier: ChangeNotifier;
  authenticator: Authenticator;
  mailer: Mailer;
  pageStorage: PageStorage;
  pdfRenderer: PdfRenderer;
  allowanceBytesByPlan: AllowanceBytesByPlan;
  /** The server's address as users reach it, with no trailing slash. */
  publicUrl: string;
}
