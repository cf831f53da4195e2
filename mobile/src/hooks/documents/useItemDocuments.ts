import {
  groupByKey,
  type HomeDocument,
  listLiveRecords,
  type RecordMaps,
  sortDocumentsNewestFirst,
} from '@gable/domain';
import { useShallow } from 'zustand/react/shallow';

import { useHomeState } from '../core/useOpenHome';

// Every item row asks for its photo, so each version of the table is indexed once for all of them.
const indexByTable = new WeakMap<RecordMaps['documents'], Map<string | null, HomeDocument[]>>();

function listItemDocuments(table: RecordMaps['documents'], itemId: string): HomeDocument[] {
  let documentsByItemId = indexByTable.get(table);
  if (!documentsByItemId) {
    documentsByItemId = groupByKey(listLiveRecords(table), (document) => document.itemId);
    indexByTable.set(table, documentsByItemId);
  }
  return sortDocumentsNewestFirst(documentsByItemId.get(itemId) ?? []);
}

/** The documents linked to an item, without its photos, newest first. */
export function useItemDocuments(itemId: string): HomeDocument[] {
  return useHomeState(
    useShallow(({ records }) =>
      listItemDocuments(records.documents, itemId).filter(({ type }) => type !== 'photo'),
    ),
  );
}

/** An item's photos, newest first. */
export function useItemPhotos(itemId: string): HomeDocument[] {
  return useHomeState(
    useShallow(({ records }) =>
      listItemDocuments(records.documents, itemId).filter(({ type }) => type === 'photo'),
    ),
  );
}
