import { Readable } from 'node:stream';

import {
  buildContractorsCsv,
  buildDocumentsCsv,
  buildExpensesCsv,
  buildItemsCsv,
  buildProjectsCsv,
  buildServiceEventsCsv,
  buildTasksCsv,
  buildUnitsCsv,
  type HomeDocument,
  type HomeState,
  listLiveRecords,
  listServiceHistory,
  sortNewestFirst,
  splitIntoChunks,
} from '@gable/domain';
import { inArray } from 'drizzle-orm';

import type { DocumentFile } from './documentFiles';
import type { ZipEntry } from './zipStream';
import type { Database } from '../db/database';
import { documents as documentsTable } from '../db/schema/records';

type JsonRecords = Iterable<object> | AsyncIterable<object>;

/** A document has up to 100,000 characters of recognized text. */
const OCR_BATCH_DOCUMENT_COUNT = 50;

const CSV_BUILDER_BY_FILE_NAME: Record<string, (state: HomeState) => string> = {
  'Units.csv': buildUnitsCsv,
  'Contractors.csv': buildContractorsCsv,
  'Items.csv': buildItemsCsv,
  'Documents.csv': buildDocumentsCsv,
  'Service history.csv': buildServiceEventsCsv,
  'Tasks.csv': buildTasksCsv,
  'Expenses.csv': (state) =>
    buildExpensesCsv(sortNewestFirst(listLiveRecords(state.records.expenses)), state),
  'Projects.csv': buildProjectsCsv,
};

export function buildTextEntry(path: string, text: string | AsyncIterable<string>): ZipEntry {
  return { path, content: Readable.from(text) };
}

async function* generateJsonArray(records: JsonRecords): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}

/** Adds the recognized text, which the snapshot omits, and the paths of each document's files. */
async function* generateDocuments(
  db: Database,
  documents: HomeDocument[],
  filesByDocumentId: Map<string, DocumentFile[]>,
): AsyncGenerator<object> {
  for (const batch of splitIntoChunks(documents, OCR_BATCH_DOCUMENT_COUNT)) {
    const documentIds = batch.map(({ id }) => id);
    const rows = await db
      .select({ id: documentsTable.id, ocrText: documentsTable.ocrText })
      .from(documentsTable)
      .where(inArray(documentsTable.id, documentIds));
    const ocrTextById = new Map(rows.map(({ id, ocrText }) => [id, ocrText]));
    yield* batch.map((document) => ({
      ...document,
      ocrText: ocrTextById.get(document.id) ?? '',
      files: filesByDocumentId.get(document.id)?.map(({ path }) => path),
    }));
  }
}

export function* generateJsonEntries(
  db: Database,
  { home, members, records }: HomeState,
  filesByDocumentId: Map<string, DocumentFile[]>,
): Generator<ZipEntry> {
  yield buildTextEntry('Records/home.json', JSON.stringify({ ...home, members }, null, 2));

  const recordsByFileName: Record<string, JsonRecords> = {
    'units.json': listLiveRecords(records.units),
    'contractors.json': listLiveRecords(records.contractors),
    'items.json': listLiveRecords(records.items),
    'documents.json': generateDocuments(db, listLiveRecords(records.documents), filesByDocumentId),
    'service-events.json': listServiceHistory(records.serviceEvents, records.items),
    'tasks.json': listLiveRecords(records.tasks),
    'expenses.json': listLiveRecords(records.expenses),
    // A share token opens the project's page for anyone who has it. JSON omits undefined values.
    'projects.json': listLiveRecords(records.projects).map((project) => ({
      ...project,
      shareToken: undefined,
      shareExpires: undefined,
    })),
  };
  for (const [fileName, jsonRecords] of Object.entries(recordsByFileName)) {
    yield buildTextEntry(`Records/${fileName}`, generateJsonArray(jsonRecords));
  }
}

export function* generateCsvEntries(state: HomeState): Generator<ZipEntry> {
  for (const [fileName, buildCsv] of Object.entries(CSV_BUILDER_BY_FILE_NAME)) {
    yield buildTextEntry(`Spreadsheets/${fileName}`, buildCsv(state));
  }
}
