import { randomUUID } from 'node:crypto';

import {
  buildCreateEdit,
  buildUpdateEdit,
  type ChangesPage,
  createHomeState,
  deriveFileKey,
  type Edit,
  type FieldsByTable,
  type HomeState,
  listLiveRecords,
  MAX_BATCH_MUTATION_COUNT,
  mergeChanges,
  type Mutation,
  type MutationResult,
  type RecordByTable,
  splitIntoChunks,
  type TableName,
  type UploadKind,
} from '@gable/domain';
import type { ApiClient } from '@gable/mobile/src/services/api/ApiClient';
import { uploadFile } from '@gable/mobile/src/services/api/documentFilesApi';
import { fetchChanges, postMutations } from '@gable/mobile/src/services/api/homesApi';

import { downloadBytes } from './downloadBytes';
import { SAMPLE_JPEG } from './sampleFiles';

/** Reads and writes one home through the API, as another phone would. */
export class TestHome {
  constructor(
    private readonly api: ApiClient,
    readonly id: string,
    readonly name: string,
  ) {}

  sendMutations(mutations: Mutation[]): Promise<MutationResult[]> {
    return postMutations(this.api, this.id, mutations);
  }

  /** Throws when the server rejects an edit. */
  async saveEdits(edits: Edit[]): Promise<void> {
    for (const batch of splitIntoChunks(edits, MAX_BATCH_MUTATION_COUNT)) {
      const results = await this.sendMutations(
        batch.map((edit) => ({ ...edit, id: randomUUID() })),
      );
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection) throw new Error(`${rejection.error.code}: ${rejection.error.message}`);
    }
  }

  /** Returns the new record's id. */
  async createRecord<Table extends TableName>(
    table: Table,
    fields: Partial<FieldsByTable[Table]>,
  ): Promise<string> {
    const recordId = randomUUID();
    await this.saveEdits([buildCreateEdit(table, recordId, fields)]);
    return recordId;
  }

  updateRecord<Table extends TableName>(
    table: Table,
    recordId: string,
    fields: Partial<FieldsByTable[Table]>,
  ): Promise<void> {
    return this.saveEdits([buildUpdateEdit(table, recordId, fields)]);
  }

  deleteRecord(table: TableName, recordId: string): Promise<void> {
    return this.saveEdits([{ type: 'delete', table, recordId }]);
  }

  /** Returns the page's key. */
  addPage(documentId: string, jpeg: Uint8Array = SAMPLE_JPEG): Promise<string> {
    return this.addFile(documentId, 'page', jpeg);
  }

  addPdf(documentId: string, pdf: Uint8Array): Promise<string> {
    return this.addFile(documentId, 'pdf', pdf);
  }

  async addFile(
    documentId: string,
    kind: UploadKind,
    bytes: Uint8Array,
    idempotencyKey: string = randomUUID(),
  ): Promise<string> {
    const file = new Blob([new Uint8Array(bytes)]);
    await uploadFile(this.api, { documentId, kind, file, idempotencyKey });
    return deriveFileKey(documentId, idempotencyKey);
  }

  downloadFile(path: string): Promise<Buffer> {
    return downloadBytes(this.api, path);
  }

  fetchChanges(cursor: string | null = null, timeoutSeconds = 0): Promise<ChangesPage> {
    return fetchChanges(this.api, this.id, { cursor, timeoutSeconds });
  }

  /** The server's whole state of the home. */
  async fetchState(): Promise<HomeState> {
    let page = await this.fetchChanges();
    let state = createHomeState(page.home, page.members, page.records);
    while (page.hasMore) {
      page = await this.fetchChanges(page.nextCursor);
      state = mergeChanges(state, page);
    }
    return state;
  }

  /** The server's records that are not deleted. */
  async fetchRecords<Table extends TableName>(table: Table): Promise<RecordByTable[Table][]> {
    const { records } = await this.fetchState();
    return listLiveRecords(records[table]);
  }
}
