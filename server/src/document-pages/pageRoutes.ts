import {
  assertPageCount,
  documentSchema,
  pageOrderSchema,
  reorderPageKeys,
  uploadedPageSchema,
} from '@gable/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { documentFiles } from '../db/schema/documentFiles';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import { getRecordCaller } from '../records/recordQueries';
import type { Server, ServerContext } from '../serverContext';
import {
  createFileNotFoundError,
  type DocumentCaller,
  getPageRow,
  isKnownFileKey,
  storeFiles,
  updateDocument,
} from './documentFileQueries';
import { getUploadKey, receiveFile, sendStoredFile, UPLOAD_ROUTE_SCHEMA } from './fileTransfer';
import { buildPageFiles } from './pageImages';

const keyParamsSchema = z.object({ key: z.string() });

async function addPage(
  context: ServerContext,
  caller: DocumentCaller,
  key: string,
  jpeg: Buffer,
): Promise<void> {
  await context.pageStorage.stageFiles(await buildPageFiles(key, jpeg), (stagedFiles) =>
    updateDocument(context, caller, async (write) => {
      if (await isKnownFileKey(write.transaction, key)) return null;
      const pageKeys = [...write.document.pageKeys, key];
      assertPageCount(pageKeys.length);
      await storeFiles(context, write, [{ key, kind: 'page' }], stagedFiles);
      return { pageKeys };
    }),
  );
}

async function removePage(
  context: ServerContext,
  caller: DocumentCaller,
  key: string,
): Promise<void> {
  await updateDocument(context, caller, async ({ transaction, document, now }) => {
    if (!document.pageKeys.includes(key)) return null;
    await transaction
      .update(documentFiles)
      .set({ removedAt: now })
      .where(eq(documentFiles.key, key));
    return { pageKeys: document.pageKeys.filter((pageKey) => pageKey !== key) };
  });
  await context.pageStorage.deleteFiles(caller.homeId, [key]);
}

export function registerPageRoutes(server: Server, context: ServerContext): void {
  const { db, pageStorage } = context;

  server.post(
    '/documents/:id/pages',
    {
      schema: {
        summary: 'Add a JPEG page',
        params: idParamsSchema,
        ...UPLOAD_ROUTE_SCHEMA,
        response: { 201: uploadedPageSchema },
      },
    },
    async (request, reply) => {
      const documentId = request.params.id;
      const caller = await getRecordCaller(db, 'documents', documentId, request.session.userId);
      const key = getUploadKey(documentId, request.headers);
      await addPage(context, { ...caller, documentId }, key, await receiveFile(request, 'page'));
      return reply.status(201).send({ key });
    },
  );

  server.get(
    '/pages/:key',
    {
      schema: {
        summary: 'Download a page or its thumbnail',
        produces: ['image/jpeg'],
        params: keyParamsSchema,
        querystring: z.object({ size: z.enum(['full', 'thumbnail']).optional() }),
      },
    },
    async (request, reply) => {
      const page = await getPageRow(db, request.params.key, request.session.userId);
      if (!page.isVisible) throw createFileNotFoundError(page.key);
      const variant = request.query.size === 'thumbnail' ? 'thumbnail' : 'page';
      return sendStoredFile(reply, pageStorage, { ...page, variant });
    },
  );

  server.delete(
    '/pages/:key',
    {
      schema: {
        summary: 'Remove a page permanently',
        params: keyParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      const { userId } = request.session;
      const { homeId, documentId, key } = await getPageRow(db, request.params.key, userId);
      await removePage(context, { homeId, documentId, userId }, key);
      return reply.status(204).send();
    },
  );

  server.put(
    '/documents/:id/page-order',
    {
      schema: {
        summary: 'Reorder the pages; unknown keys are ignored, and unlisted pages come last',
        params: idParamsSchema,
        body: pageOrderSchema,
        response: { 200: documentSchema },
      },
    },
    async (request) => {
      const documentId = request.params.id;
      const caller = await getRecordCaller(db, 'documents', documentId, request.session.userId);
      return updateDocument(context, { ...caller, documentId }, ({ document }) =>
        Promise.resolve({ pageKeys: reorderPageKeys(document.pageKeys, request.body.pageKeys) }),
      );
    },
  );
}
