import {
  groupByKey,
  type HomeDocument,
  listLiveRecords,
  memoizeByIdentity,
  type RecordMaps,
  sortDocumentsNewestFirst,
} from '@gable/domain';
import { useShallow } from 'zustand/react/shallow';

import { useHomeState } from '../core/useOpenHome';

// Every item row asks for its photo, so each version of the table is indexed once for all of them.
const groupByItemId = memoizeByIdentity((table: RecordMaps['documents']) =>
  groupByKey(listLiveRecords(table), (document) => document.itemId),
);

function listItemDocuments(table: RecordMaps['documents'], itemId: string): HomeDocument[] {
  return sortDocumentsNewestFirst(groupByItemId(table).get(itemId) ?? []);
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
