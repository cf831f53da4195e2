import { DOCUMENT_TYPE_LABELS, type HomeDocument } from '@gable/domain';
import type { ReactElement } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { RecordTitle } from '../../components/data/RecordTitle';
import { DocumentFacts } from '../../components/documents/DocumentFacts';
import { DocumentText } from '../../components/documents/DocumentText';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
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
  const deleteRecord = useDeleteRecord();
  const { id, title, type } = document;
  return (
    <StackScreen>
      <ScrollContent>
        <RecordTitle
          title={title}
          badges={[{ label: DOCUMENT_TYPE_LABELS[type], tone: DOCUMENT_APPEARANCES[type].tone }]}
        />
        <DocumentFacts document={document} />
        <DocumentText text={document.ocrText} />
        <TextButton
          tone="danger"
          label="Delete document"
          onPress={() => deleteRecord('documents', id, title)}
        />
      </ScrollContent>
    </StackScreen>
  );
}
