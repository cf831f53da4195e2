import { buildUpdateEdit, type Edit, type HomeState } from '@gable/domain';

/** A record to which documents are attached. */
export interface DocumentOwner {
  table: 'items' | 'serviceEvents' | 'expenses';
  id: string;
}

export function buildAttachEdit(
  records: HomeState['records'],
  owner: DocumentOwner,
  documentId: string,
): Edit {
  switch (owner.table) {
    case 'items':
      return buildUpdateEdit('documents', documentId, { itemId: owner.id });
    case 'expenses':
      return buildUpdateEdit('expenses', owner.id, { documentId });
    case 'serviceEvents': {
      const attachedIds = records.serviceEvents.get(owner.id)?.documentIds ?? [];
      return buildUpdateEdit('serviceEvents', owner.id, {
        documentIds: [...attachedIds, documentId],
      });
    }
  }
}

export function buildDetachEdit(
  records: HomeState['records'],
  owner: DocumentOwner,
  documentId: string,
): Edit {
  switch (owner.table) {
    case 'items':
      return buildUpdateEdit('documents', documentId, { itemId: null });
    case 'expenses':
      return buildUpdateEdit('expenses', owner.id, { documentId: null });
    case 'serviceEvents': {
      const attachedIds = records.serviceEvents.get(owner.id)?.documentIds ?? [];
      return buildUpdateEdit('serviceEvents', owner.id, {
        documentIds: attachedIds.filter((id) => id !== documentId),
      });
    }
  }
}
