import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { MAX_BATCH_BYTES } from '@gable/domain';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAccountPages } from './accounts/accountPages';
import { registerAccountRoutes } from './accounts/accountRoutes';
import { createAuthenticator, registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerMagicLinkRoutes } from './auth/magicLinkRoutes';
import { openDatabase } from './db/database';
import { registerPageRoutes } from './document-pages/pageRoutes';
import { PageStorage } from './document-pages/PageStorage';
import { PdfRenderer, type PdfRendererOptions } from './document-pages/PdfRenderer';
import { registerPdfRoutes } from './document-pages/pdfRoutes';
import {
  type AllowanceBytesByPlan,
  DEFAULT_ALLOWANCE_BYTES,
} from './document-pages/storageAllowance';
import { registerExportRoute } from './exports/exportRoute';
import { ChangeNotifier } from './homes/ChangeNotifier';
import { registerChangesRoute } from './homes/changesRoute';
import { registerHomeDeletionRoute } from './homes/homeDeletionRoute';
import { registerHomeRoutes } from './homes/homeRoutes';
import { registerErrorHandlers, sendErrorResponse } from './http/errorHandlers';
import { registerHealthRoute } from './http/healthRoute';
import { buildLoggerOptions, type LogOptions, RequestLogController } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerRequestDraining } from './http/requestDraining';
import { registerSchemaCompilers } from './http/schemas';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerJobRunner } from './jobs/jobRunner';
import { registerLabelRoutes } from './labels/labelRoutes';
import type { Mailer } from './mail/mailer';
import { registerMemberRoutes } from './members/memberRoutes';
import { registerEntitlementsRoute } from './plans/entitlementsRoute';
import { registerFontRoute } from './public-pages/fontRoute';
import { registerRecordRoutes } from './records/recordRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import type { Server, ServerContext } from './serverContext';
import { registerShareRoutes } from './shares/shareRoutes';

export interface ServerOptions {
  /** A migrated database. */
  databaseUrl: string;
  publicUrl: string;
  mailer: Mailer;
  /** Holds pages and PDFs. It is created when missing. */
  storageDirectory: string;
  allowanceBytesByPlan?: AllowanceBytesByPlan;
  pdfRenderer?: PdfRendererOptions;
  trustProxy?: boolean | string;
  log: LogOptions;
}

/** Builds the server without listening. Closing it closes its database connections. */
export async function buildServer(options: ServerOptions): Promise<Server> {
  const server = Fastify({
    logger: buildLoggerOptions(options.log),
    logController: new RequestLogController(),
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BATCH_BYTES,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();

  const db = openDatabase(options.databaseUrl, server.log);
  const changeNotifier = new ChangeNotifier(options.databaseUrl, db, server.log);
  const context: ServerContext = {
    db,
    changeNotifier,
    authenticator: createAuthenticator(db),
    mailer: options.mailer,
    pageStorage: new PageStorage(options.storageDirectory),
    pdfRenderer: new PdfRenderer(options.pdfRenderer),
    allowanceBytesByPlan: options.allowanceBytesByPlan ?? DEFAULT_ALLOWANCE_BYTES,
    publicUrl: options.publicUrl,
  };

  server.addHook('onReady', () => context.pageStorage.createDirectories());
  server.addHook('onReady', () => changeNotifier.startListening());
  server.addHook('preClose', () => changeNotifier.stopListening());
  server.addHook('onClose', () => db.$client.end());
  registerJobRunner(server, context);
  registerRequestDraining(server);

  registerSecurityHeaders(server);
  await server.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024 } });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });

  registerSchemaCompilers(server);
  registerErrorHandlers(server);
  registerAuthentication(server, context.authenticator);
  await registerOpenApi(server, context);

  registerHealthRoute(server, context);
  registerAuthRoutes(server, context);
  registerMagicLinkRoutes(server, context);
  registerAccountRoutes(server, context);
  registerAccountPages(server, context);
  registerEntitlementsRoute(server, context);
  registerHomeRoutes(server, context);
  registerHomeDeletionRoute(server, context);
  registerMemberRoutes(server, context);
  registerChangesRoute(server, context);
  registerRecordRoutes(server, context);
  registerLabelRoutes(server, context);
  registerShareRoutes(server, context);
  registerFontRoute(server);
  registerPageRoutes(server, context);
  registerPdfRoutes(server, context);
  registerReportRoutes(server, context);
  registerExportRoute(server, context);
  return server;
}
