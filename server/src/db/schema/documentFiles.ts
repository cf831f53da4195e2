import { index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { homes } from './homes';
import { documents } from './records';

/** A `pdf_page` is a page that the server rendered from the document's PDF. */
export const documentFileKind = pgEnum('document_file_kind', ['page', 'pdf', 'pdf_page']);

export const documentFiles = pgTable(
  'document_files',
  {
    key: uuid().primaryKey(),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, { onDelete: 'cascade' }),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    kind: documentFileKind().notNull(),
    /** A page's count includes its thumbnail. */
    byteCount: integer().notNull(),
    /** The row outlives its file, so that a replayed upload does not recreate the file. */
    removedAt: isoTimestamp(),
  },
  (table) => [index().on(table.homeId), index().on(table.documentId)],
);
