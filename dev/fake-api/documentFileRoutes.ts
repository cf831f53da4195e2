import { randomUUID } from 'node:crypto';

import {
  assertFileSignature,
  assertPageCount,
  createTooLargeError,
  deriveFileKey,
  DomainError,
  type HomeDocument,
  MAX_PAGE_COUNT,
  mergeChanges,
  pageOrderSchema,
  parseInput,
  type PdfFailure,
  reorderPageKeys,
  UPLOAD_LIMITS,
  type UploadKind,
} from '@gable/domain';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';

import type { FakeRoute, FakeState } from './fakeState';
import { SAMPLE_JPEG } from '../testing/sampleFiles';

function requireDocument(state: FakeState, request: ApiRequest, documentId = ''): HomeDocument {
  const [document] = state
    .listHomes(request)
    .flatMap(({ records }) => records.documents.get(documentId) ?? []);
  if (!document) throw new DomainError('not_found', `document ${documentId} does not exist`);
  return document;
}

function saveDocument(state: FakeState, request: ApiRequest, document: HomeDocument): HomeDocument {
  const homeState = state.requireHome(request, document.homeId);
  const savedDocument = { ...document, revision: homeState.home.revision + 1 };
  state.commitHome(mergeChanges(homeState, { records: { documents: [savedDocument] } }));
  return savedDocument;
}

async function receiveFile(
  request: ApiRequest,
  documentId: string,
  kind: UploadKind,
): Promise<{ key: string; bytes: Buffer }> {
  if (!request.file) throw new DomainError('invalid_input', 'multipart field "file" is missing');
  if (request.file.size > UPLOAD_LIMITS[kind].maxByteCount) throw createTooLargeError(kind);
  const bytes = Buffer.from(await request.file.arrayBuffer());
  assertFileSignature(kind, bytes);
  const idempotencyKey = request.headers?.['idempotency-key'] ?? randomUUID();
  return { key: deriveFileKey(documentId, idempotencyKey), bytes };
}

function readVisibleFile(state: FakeState, document: HomeDocument, key: string | null): Buffer {
  if (!key || document.deletedAt || ![...document.pageKeys, document.pdfKey].includes(key)) {
    throw new DomainError('not_found', `file ${key} does not exist`);
  }
  return state.files.readFile(key);
}

/** The fake renders nothing. It counts page objects, and each page is the sample image. */
function inspectPdf(pdf: Buffer): { pdfPageCount: number | null; pdfFailure: PdfFailure | null } {
  if (pdf.includes('/Encrypt')) return { pdfPageCount: null, pdfFailure: 'password_protected' };
  const pdfPageCount = pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? null;
  return { pdfPageCount, pdfFailure: pdfPageCount ? null : 'damaged' };
}

export const DOCUMENT_FILE_ROUTES: FakeRoute[] = [
  {
    method: 'POST',
    path: '/documents/:id/pages',
    handleRequest: async (state, request, documentId) => {
      const { key, bytes } = await receiveFile(request, documentId, 'page');
      const document = requireDocument(state, request, documentId);
      if (!state.files.rowByKey.has(key)) {
        assertPageCount(document.pageKeys.length + 1);
        state.files.writeFile(key, { documentId, isFromPdf: false }, bytes);
        saveDocument(state, request, { ...document, pageKeys: [...document.pageKeys, key] });
      }
      return { status: 201, body: { key } };
    },
  },
  {
    method: 'GET',
    path: '/documents/:id/pages',
    handleRequest: (state, request, documentId) => {
      const { pageKeys, deletedAt } = requireDocument(state, request, documentId);
      if (deletedAt || pageKeys.length === 0) {
        throw new DomainError('not_found', `document ${documentId} has no pages`);
      }
      return { status: 200, body: Buffer.from(`%PDF-${'\n/Type /Page'.repeat(pageKeys.length)}`) };
    },
  },
  {
    method: 'GET',
    path: '/pages/:id',
    handleRequest: (state, request, key) => {
      const document = requireDocument(state, request, state.files.rowByKey.get(key)?.documentId);
      return { status: 200, body: readVisibleFile(state, document, key) };
    },
  },
  {
    method: 'DELETE',
    path: '/pages/:id',
    handleRequest: (state, request, key) => {
      const document = requireDocument(state, request, state.files.rowByKey.get(key)?.documentId);
      const pageKeys = document.pageKeys.filter((pageKey) => pageKey !== key);
      saveDocument(state, request, { ...document, pageKeys });
      return { status: 204, body: undefined };
    },
  },
  {
    method: 'PUT',
    path: '/documents/:id/page-order',
    handleRequest: (state, request, documentId) => {
      const document = requireDocument(state, request, documentId);
      const order = parseInput(pageOrderSchema, request.body);
      const pageKeys = reorderPageKeys(document.pageKeys, order.pageKeys);
      return { status: 200, body: saveDocument(state, request, { ...document, pageKeys }) };
    },
  },
  {
    method: 'PUT',
    path: '/documents/:id/pdf',
    handleRequest: async (state, request, documentId) => {
      const { files } = state;
      const { key: pdfKey, bytes } = await receiveFile(request, documentId, 'pdf');
      const document = requireDocument(state, request, documentId);
      if (files.rowByKey.has(pdfKey)) return { status: 200, body: document };

      const pdfFields = inspectPdf(bytes);
      const scannedKeys = document.pageKeys.filter((key) => !files.rowByKey.get(key)?.isFromPdf);
      const renderedKeys = Array.from({ length: pdfFields.pdfPageCount ?? 0 }, () => randomUUID());
      const pageKeys = [...scannedKeys, ...renderedKeys].slice(0, MAX_PAGE_COUNT);
      const row = { documentId, isFromPdf: true };
      files.writeFile(pdfKey, row, bytes);
      for (const key of renderedKeys) files.writeFile(key, row, SAMPLE_JPEG);
      const body = saveDocument(state, request, { ...document, ...pdfFields, pdfKey, pageKeys });
      return { status: 200, body };
    },
  },
  {
    method: 'GET',
    path: '/documents/:id/pdf',
    handleRequest: (state, request, documentId) => {
      const document = requireDocument(state, request, documentId);
      return { status: 200, body: readVisibleFile(state, document, document.pdfKey) };
    },
  },
];
