import { type Expense, findLiveRecord, type ServiceEvent } from '@gable/domain';
import type { ReactElement } from 'react';

import { AttachedDocuments } from './AttachedDocuments';
import { useRecord, useRecordMap } from '../../hooks/core/useOpenHome';
import { useItemDocuments } from '../../hooks/documents/useItemDocuments';

export function ItemDocumentSection({ itemId }: { itemId: string }): ReactElement {
  return (
    <AttachedDocuments
      title="Documents"
      emptyMessage="Keep its receipt, warranty and manual here."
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
      emptyMessage="Keep the work order or invoice with this job."
      owner={{ table: 'serviceEvents', id: event.id }}
      type="work_order"
      documents={event.documentIds.flatMap((id) => findLiveRecord(documents, id) ?? [])}
    />
  );
}

export function ExpenseDocumentSection({ expense }: { expense: Expense }): ReactElement {
  const document = useRecord('documents', expense.documentId);
  return (
    <AttachedDocuments
      title="Receipt"
      emptyMessage="Attach the receipt to have it at tax time."
      owner={{ table: 'expenses', id: expense.id }}
      type="receipt"
      documents={document ? [document] : []}
      canAttach={!document}
    />
  );
}
