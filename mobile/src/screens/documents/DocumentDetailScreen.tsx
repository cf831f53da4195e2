import { DOCUMENT_TYPE_LABELS, type HomeDocument } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import type { IconButtonProps } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { RecordTitle } from '../../components/data/RecordTitle';
import { DocumentFacts } from '../../components/documents/DocumentFacts';
import { DocumentLinks } from '../../components/documents/DocumentLinks';
import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { DocumentShareButtons } from '../../components/documents/DocumentShareButtons';
import { DocumentStatus } from '../../components/documents/DocumentStatus';
import { DocumentText } from '../../components/documents/DocumentText';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useDocumentPages } from '../../hooks/document-files/useDocumentPages';
import type { RouteProps } from '../../navigation/routes';
import { DOCUMENT_APPEARANCES } from '../../styles/appearance';

export function DocumentDetailScreen({ route }: RouteProps<'DocumentDetail'>): ReactElement {
  const document = useRecord('documents', route.params.documentId);
  return document ? (
    <DocumentDetail document={document} />
  ) : (
    <DeletedRecordScreen table="documents" />
  );
}

function DocumentDetail({ document }: { document: HomeDocument }): ReactElement {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const pages = useDocumentPages(document);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const { id, title, type } = document;
  const isPhoto = type === 'photo';

  const editAction: IconButtonProps = {
    icon: 'pencil-outline',
    label: 'Edit document',
    onPress: () => navigation.navigate('DocumentForm', { documentId: id }),
  };

  return (
    <StackScreen actions={isPhoto ? [] : [editAction]}>
      <ScrollContent>
        <RecordTitle
          title={title}
          badges={[{ label: DOCUMENT_TYPE_LABELS[type], tone: DOCUMENT_APPEARANCES[type].tone }]}
        />
        <DocumentStatus document={document} />
        {pages.length > 0 && (
          <DocumentPreview
            title={title}
            pages={pages}
            pageIndex={pageIndex}
            onIndexChange={setSelectedIndex}
          />
        )}
        <DocumentShareButtons document={document} pages={pages} pageIndex={pageIndex} />
        <DocumentFacts document={document} />
        <DocumentLinks document={document} />
        <DocumentText text={document.ocrText} />
        <TextButton
          tone="danger"
          label={isPhoto ? 'Delete photo' : 'Delete document'}
          onPress={() => deleteRecord('documents', id, isPhoto ? 'Photo' : title)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
