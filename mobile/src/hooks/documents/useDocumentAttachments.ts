import {
  DOCUMENT_TYPE_LABELS,
  findLiveRecord,
  formatDate,
  type HomeDocument,
  joinParts,
  listLiveRecords,
} from '@gable/domain';

import type { RecordChoice } from '../../components/dialogs/RecordPickerSheet';
import { DOCUMENT_APPEARANCES } from '../../styles/appearance';
import { buildAttachEdit, buildDetachEdit, type DocumentOwner } from '../../utils/documentOwners';
import { useFeedback } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useHomeState } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';

interface DocumentAttachments {
  /** The home's documents, other than photos and those in `attachedDocuments`. */
  listChoices: (attachedDocuments: HomeDocument[]) => RecordChoice[];
  attachDocument: (documentId: string) => void;
  detachDocument: (documentId: string) => void;
}

export function useDocumentAttachments(owner: DocumentOwner): DocumentAttachments {
  const records = useHomeState((state) => state.records);
  const saveEdits = useSaveEdits();
  const runAction = useActionRunner();
  const { showSnackbar } = useFeedback();

  function buildChoice({ id, title, type, docDate, itemId }: HomeDocument): RecordChoice {
    const itemName = findLiveRecord(records.items, itemId)?.name;
    // A document has one item, so attaching it to another one moves it.
    const itemText = itemName && owner.table === 'items' ? `Moves from ${itemName}` : itemName;
    return {
      id,
      name: title,
      detail: joinParts([DOCUMENT_TYPE_LABELS[type], docDate && formatDate(docDate), itemText]),
      appearance: DOCUMENT_APPEARANCES[type],
    };
  }

  function attachDocument(documentId: string): void {
    runAction(() => saveEdits([buildAttachEdit(records, owner, documentId)]));
  }

  return {
    listChoices: (attachedDocuments) =>
      listLiveRecords(records.documents)
        .filter((document) => document.type !== 'photo' && !attachedDocuments.includes(document))
        .map(buildChoice),
    attachDocument,
    detachDocument: (documentId) =>
      runAction(async () => {
        await saveEdits([buildDetachEdit(records, owner, documentId)]);
        showSnackbar('Unlinked. It’s still in Docs.', [
          { label: 'Undo', onPress: () => attachDocument(documentId) },
        ]);
      }),
  };
}
