import {
  deriveFileKey,
  documentSchema,
  DomainError,
  type HomeDocument,
  MAX_PAGE_COUNT,
  sanitizeOcrText,
} from '@gable/domain';
import { and, eq, isNull, ne } from 'drizzle-orm';

import { documentFiles } from '../db/schema/documentFiles';
import { idParamsSchema } from '../http/schemas';
import { getRecordCaller, prepareRecordReader } from '../records/recordQueries';
import type { Server, ServerContext } from '../serverContext';
import {
  type DocumentCaller,
  type DocumentWrite,
  getDocument,
  isKnownFileKey,
  storeFiles,
  updateDocument,
} from './documentFileQueries';
import { getUploadKey, receiveFile, sendStoredFile, UPLOAD_ROUTE_SCHEMA } from './fileTransfer';
import { buildPageFiles } from './pageImages';
import type { NewFile } from './PageStorage';
import { sendPagesAsPdf } from './sendPagesAsPdf';

/** Marks the document's PDF and the pages rendered from it as removed, and returns their keys. */
async function removePdfRows({ transaction, document, now }: DocumentWrite): Promise<string[]> {
  const files = await transaction
    .update(documentFiles)
    .set({ removedAt: now })
    .where(
      and(
        eq(documentFiles.documentId, document.id),
        ne(documentFiles.kind, 'page'),
        isNull(documentFiles.removedAt),
      ),
    )
    .returning();
  return files.map((file) => file.key);
}

/** Replaces an earlier PDF and its pages. Scanned pages stay, ahead of the rendered ones. */
async function savePdf(
  context: ServerContext,
  caller: DocumentCaller,
  pdfKey: string,
  pdf: Buffer,
): Promise<HomeDocument> {
  const { pageImages, text, pageCount, failure } = await context.pdfRenderer.renderPdf(pdf);
  // With derived keys, a retry overwrites the files of an attempt that did not commit.
  const pages = pageImages.map((jpeg, index) => ({
    key: deriveFileKey(caller.documentId, `${pdfKey}/${index}`),
    kind: 'pdf_page' as const,
    jpeg,
  }));
  const files: NewFile[] = [{ key: pdfKey, variant: 'pdf', bytes: pdf }];
  for (const { key, jpeg } of pages) files.push(...(await buildPageFiles(key, jpeg)));

  let replacedKeys: string[] = [];
  const savedDocument = await context.pageStorage.stageFiles(files, (stagedFiles) =>
    updateDocument(context, caller, async (write) => {
      const { transaction, document } = write;
      if (await isKnownFileKey(transaction, pdfKey)) return null;

      replacedKeys = await removePdfRows(write);
      const scannedKeys = document.pageKeys.filter((key) => !replacedKeys.includes(key));
      const newPages = pages.slice(0, MAX_PAGE_COUNT - scannedKeys.length);
      await storeFiles(context, write, [{ key: pdfKey, kind: 'pdf' }, ...newPages], stagedFiles);

      const isTextReplaced = document.pdfKey !== null && scannedKeys.length === 0;
      return {
        pdfKey,
        pdfPageCount: pageCount,
        pdfFailure: failure,
        pageKeys: [...scannedKeys, ...newPages.map((page) => page.key)],
        ocrText: sanitizeOcrText(isTextReplaced ? text : `${document.ocrText}\n\n${text}`.trim()),
      };
    }),
  );
  await context.pageStorage.deleteFiles(caller.homeId, replacedKeys);
  return savedDocument;
}

export function registerPdfRoutes(server: Server, context: ServerContext): void {
  const { db, pageStorage } = context;
  const readRecord = prepareRecordReader(db, 'documents');

  server.put(
    '/documents/:id/pdf',
    {
      schema: {
        summary: 'Store a PDF and render its first pages',
        params: idParamsSchema,
        ...UPLOAD_ROUTE_SCHEMA,
        response: { 200: documentSchema },
      },
    },
    async (request) => {
      const documentId = request.params.id;
      const caller = await getRecordCaller(db, 'documents', documentId, request.session.userId);
      const key = getUploadKey(documentId, request.headers);
      const pdf = await receiveFile(request, 'pdf');
      // Avoids rendering a replayed upload again.
      if (await isKnownFileKey(db, key)) return getDocument(db, documentId);
      return savePdf(context, { ...caller, documentId }, key, pdf);
    },
  );

  server.get(
    '/documents/:id/pdf',
    {
      schema: {
        summary: 'Download the original PDF',
        produces: ['application/pdf'],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const { id, homeId, pdfKey } = documentSchema.parse(
        await readRecord(request.params.id, request.session.userId),
      );
      if (!pdfKey) throw new DomainError('not_found', `document ${id} has no PDF`);
      reply.header('content-disposition', 'attachment');
      return sendStoredFile(reply, pageStorage, { homeId, key: pdfKey, variant: 'pdf' });
    },
  );

  server.get(
    '/documents/:id/pages',
    {
      schema: {
        summary: 'Download all pages as one PDF',
        produces: ['application/pdf'],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const document = documentSchema.parse(
        await readRecord(request.params.id, request.session.userId),
      );
      if (document.pageKeys.length === 0) {
        throw new DomainError('not_found', `document ${document.id} has no pages`);
      }
      return sendPagesAsPdf(reply, pageStorage, document);
    },
  );
}
