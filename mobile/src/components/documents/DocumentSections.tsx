import { type Expense, findExpenseReceipt, findLiveRecord, type ServiceEvent } from '@gable/domain';
import type { ReactElement } from 'react';

import { AttachedDocuments } from './AttachedDocuments';
import { useHomeState, useRecordMap } from '../../hooks/core/useOpenHome';
import { useItemDocuments } from '../../hooks/documents/useItemDocuments';
import type { DocumentOwner } from '../../utils/documentOwners';

export function ItemDocumentSection({ itemId }: { itemId: string }): ReactElement {
  return (
    <AttachedDocuments
      title="Documents"
      emptyMessage="Add its receipt, warranty or manual."
      owner={{ table: 'items', id: itemId }}
      documents={useItemDocuments(itemId)}
    />
  );
}

export function ServiceEventDocumentSection({ event }: { event: ServiceEvent }): ReactElement {
  const documents = useRecordMap('documents');
  return (
    <AttachedDocuments
      title="Documents"
      emptyMessage="Add the work order or invoice."
      owner={{ table: 'serviceEvents', id: event.id }}
      type="work_order"
      documents={event.documentIds.flatMap((id) => findLiveRecord(documents, id) ?? [])}
    />
  );
}

export function ExpenseDocumentSection({ expense }: { expense: Expense }): ReactElement {
  const document = useHomeState((state) => findExpenseReceipt(expense, state.records));
  // A receipt that comes from the expense's service is unlinked from that service.
  const owner: DocumentOwner =
    document && document.id !== expense.documentId && expense.serviceEventId
      ? { table: 'serviceEvents', id: expense.serviceEventId }
      : { table: 'expenses', id: expense.id };
  return (
    <AttachedDocuments
      title="Receipt"
      emptyMessage="Keep the receipt for tax time."
      owner={owner}
      type="receipt"
      documents={document ? [document] : []}
      canAttach={!document}
    />
  );
}
