import { formatInteger, type HomeDocument, PDF_FAILURE_MESSAGES } from '@gable/domain';
import type { ReactElement } from 'react';

import { useFeedback } from '../../hooks/core/contexts';
import { useActionRunner } from '../../hooks/core/useActionRunner';
import { useDocumentFileActions } from '../../hooks/document-files/useDocumentFileActions';
import { useUploadProgress } from '../../hooks/document-files/useUploadProgress';
import { describeUpload } from '../../utils/documentLabels';
import { Button } from '../buttons/Button';
import { Columns } from '../layout/Columns';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

/** Why some of a document's pages are not on the server, or have no preview. */
export function DocumentStatus({ document }: { document: HomeDocument }): ReactElement | null {
  const progress = useUploadProgress(document);
  const { pdfFailure, pdfKey, pdfPageCount, pageKeys } = document;

  if (progress) {
    const { text, ...appearance } = describeUpload(progress);
    const { status, uploadedCount, totalCount } = progress;
    return (
      <>
        <Notice
          {...appearance}
          title={text}
          message={progress.errorMessage ?? 'It’s saved on this phone.'}
        />
        {status === 'uploading' && (
          <ProgressBar
            label="Upload progress"
            fraction={totalCount > 1 ? uploadedCount / totalCount : undefined}
          />
        )}
        {status === 'failed' && <FailedUploadActions documentId={document.id} />}
      </>
    );
  }
  if (pdfFailure)
    return (
      <Notice icon="file-alert-outline" tone="warning" message={PDF_FAILURE_MESSAGES[pdfFailure]} />
    );
  if (pageKeys.length === 0) {
    const message = pdfKey
      ? 'Preparing the preview…'
      : 'No pages yet. They may still be uploading from another phone.';
    return <Notice icon="file-clock-outline" tone="muted" message={message} />;
  }
  if (pdfPageCount !== null && pdfPageCount > pageKeys.length) {
    return (
      <Notice
        icon="information-outline"
        tone="muted"
        message={`Showing the first ${pageKeys.length} of ${formatInteger(pdfPageCount)} pages. Open the PDF for the rest.`}
      />
    );
  }
  return null;
}

function FailedUploadActions({ documentId }: { documentId: string }): ReactElement {
  const { retryUploads, discardUploads } = useDocumentFileActions();
  const { requestConfirmation } = useFeedback();
  const runAction = useActionRunner();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: 'Discard what didn’t upload?',
      message: 'It’s only on this phone, so it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardUploads(documentId);
  }

  return (
    <Columns>
      <Button
        variant="dangerSecondary"
        label="Discard upload"
        onPress={() => runAction(confirmAndDiscard)}
      />
      <Button
        variant="secondary"
        label="Retry upload"
        onPress={() => runAction(() => retryUploads(documentId))}
      />
    </Columns>
  );
}
