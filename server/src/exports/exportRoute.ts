import { type HomeState, listLiveRecords, TABLE_NAMES } from '@gable/domain';

import { nameDocumentFiles } from './documentFiles';
import { buildTextEntry, generateCsvEntries, generateJsonEntries } from './recordEntries';
import { createZipStream, type ZipEntry } from './zipStream';
import { readHomeSnapshot } from '../homes/homeSnapshot';
import { idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';

const README_TEXT = `Your records from Gable

Documents      Every scanned page, photo and PDF, by type.
Spreadsheets   One CSV file for each kind of record. They open in Excel, Numbers and Google Sheets.
               Gable can import Items, Service history and Expenses again, in that order.
Records        The same records with every detail, as JSON for other software. Amounts are in cents.
`;

const MISSING_FILES_TEXT =
  'These files could not be found. They may have been deleted while the export was being made.';

async function* generateEntries(
  { db, pageStorage }: ServerContext,
  state: HomeState,
): AsyncGenerator<ZipEntry> {
  const filesByDocumentId = nameDocumentFiles(listLiveRecords(state.records.documents));
  yield buildTextEntry('README.txt', README_TEXT);
  yield* generateJsonEntries(db, state, filesByDocumentId);
  yield* generateCsvEntries(state);

  const missingPaths: string[] = [];
  for (const { key, variant, path } of [...filesByDocumentId.values()].flat()) {
    const handle = await pageStorage.openFile(state.home.id, key, variant);
    if (handle) yield { path, content: handle.createReadStream() };
    else missingPaths.push(path);
  }
  if (missingPaths.length > 0) {
    yield buildTextEntry('Missing files.txt', [MISSING_FILES_TEXT, '', ...missingPaths].join('\n'));
  }
}

export function registerExportRoute(server: Server, context: ServerContext): void {
  server.get(
    '/homes/:id/export',
    {
      // Fastify answers HEAD by reading the whole stream and discarding it.
      exposeHeadRoute: false,
      schema: {
        summary: 'Get every record and file as a ZIP',
        produces: ['application/zip'],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const caller = { homeId: request.params.id, userId: request.session.userId };
      const state = await readHomeSnapshot(context.db, caller, TABLE_NAMES);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="gable-export.zip"')
        .send(createZipStream(generateEntries(context, state)));
    },
  );
}
