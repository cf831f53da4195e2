import { DOCUMENT_TYPE_LABELS, type HomeDocument } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/buttons/Button';
import type { IconButtonProps } from '../../components/buttons/IconButton';
import { TextButton } from '../../components/buttons/TextButton';
import { RecordTitle } from '../../components/data/RecordTitle';
import { DocumentFacts } from '../../components/documents/DocumentFacts';
import { DocumentLinks } from '../../components/documents/DocumentLinks';
import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { DocumentStatus } from '../../components/documents/DocumentStatus';
import { DocumentText } from '../../components/documents/DocumentText';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ActionErrorNotice } from '../../components/ui/Notice';
import { useServices } from '../../hooks/core/contexts';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecord } from '../../hooks/core/useOpenHome';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useDocumentFileActions } from '../../hooks/document-files/useDocumentFileActions';
import { useDocumentPages } from '../../hooks/document-files/useDocumentPages';
import { useIsPdf } from '../../hooks/documents/useIsPdf';
import type { RouteProps } from '../../navigation/routes';
import { DOCUMENT_APPEARANCES } from '../../utils/documentLabels';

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
  const { sharing } = useServices();
  const deleteRecord = useDeleteRecord();
  const { getPageFile, getPdfFile } = useDocumentFileActions();
  const pages = useDocumentPages(document);
  const isPdf = useIsPdf(document);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const { id, title, type } = document;
  const isPhoto = type === 'photo';

  const shareAction = usePendingAction(async () => {
    if (isPdf) await sharing.shareFile(await getPdfFile(document), 'application/pdf');
    else if (page) await sharing.shareFile(await getPageFile(document, page.key), 'image/jpeg');
  });
  const pageShareLabel = pages.length > 1 ? `Share page ${pageIndex + 1}` : 'Share';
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
        {page && (
          <DocumentPreview
            title={title}
            pages={pages}
            pageIndex={pageIndex}
            onIndexChange={setSelectedIndex}
          />
        )}
        {(isPdf || page) && (
          <Button
            variant="secondary"
            icon="export-variant"
            label={isPdf ? 'Open or share PDF' : pageShareLabel}
            isPending={shareAction.isPending}
            onPress={shareAction.startAction}
          />
        )}
        <ActionErrorNotice action={shareAction} />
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
