import type { DocumentType, HomeDocument } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { DocumentRow } from './DocumentRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDocumentAttachments } from '../../hooks/documents/useDocumentAttachments';
import { usePickPdf } from '../../hooks/documents/usePickPdf';
import type { DocumentOwner } from '../../utils/documentOwners';
import { EmptyRow } from '../data/EmptyRow';
import { ExpandableRows } from '../data/ExpandableRows';
import { Section } from '../data/Section';
import { ActionSheet } from '../dialogs/ActionSheet';
import { type RecordChoice, RecordPickerSheet } from '../dialogs/RecordPickerSheet';

interface AttachedDocumentsProps {
  title: string;
  emptyMessage: string;
  owner: DocumentOwner;
  documents: HomeDocument[];
  /** The type that a new document starts with. */
  type?: DocumentType;
  canAttach?: boolean;
}

/** A record's documents, with the ways to attach another. */
export function AttachedDocuments({
  title,
  emptyMessage,
  owner,
  documents,
  type,
  canAttach = true,
}: AttachedDocumentsProps): ReactElement {
  const navigation = useAppNavigation();
  const pickPdf = usePickPdf();
  const { listChoices, attachDocument, detachDocument } = useDocumentAttachments(owner);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [choices, setChoices] = useState<RecordChoice[] | null>(null);
  const attachAction = {
    label: 'Attach',
    accessibilityLabel: 'Attach a document',
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <Section title={title} action={canAttach ? attachAction : undefined}>
      <ExpandableRows
        rows={documents}
        renderRow={(document) => (
          <DocumentRow document={document} onUnlink={() => detachDocument(document.id)} />
        )}
      />
      {documents.length === 0 && (
        <EmptyRow icon="paperclip" title="Nothing attached" message={emptyMessage} />
      )}
      {isMenuOpen && (
        <ActionSheet
          title="Attach a document"
          actions={[
            {
              icon: 'line-scan',
              label: 'Scan a new document',
              onPress: () => navigation.navigate('Scan', { owner, type }),
            },
            { icon: 'file-pdf-box', label: 'Add a PDF', onPress: () => pickPdf({ owner, type }) },
            {
              icon: 'file-document-outline',
              label: 'Choose from Docs',
              onPress: () => setChoices(listChoices(documents)),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {choices && (
        <RecordPickerSheet
          title="Choose from Docs"
          source={{ noun: 'document', choices }}
          selectedIds={[]}
          onSelect={(documentId) => {
            setChoices(null);
            attachDocument(documentId);
          }}
          onDismiss={() => setChoices(null)}
        />
      )}
    </Section>
  );
}
