import { formatInteger, type HomeDocument, PDF_FAILURE_MESSAGES } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAccount } from '../../hooks/core/contexts';
import { useActionRunner } from '../../hooks/core/useActionRunner';
import { useDiscardUploads } from '../../hooks/document-files/useDiscardUploads';
import { useUploadProgress } from '../../hooks/document-files/useUploadProgress';
import type { DocumentReference } from '../../services/uploads/uploads';
import { describeUpload } from '../../utils/documentLabels';
import { FilledButton } from '../buttons/FilledButton';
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
        {status === 'failed' && (
          <FailedUploadActions target={{ homeId: document.homeId, documentId: document.id }} />
        )}
      </>
    );
  }
  if (pdfFailure) {
    return (
      <Notice icon="file-alert-outline" tone="warning" message={PDF_FAILURE_MESSAGES[pdfFailure]} />
    );
  }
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

function FailedUploadActions({ target }: { target: DocumentReference }): ReactElement {
  const { pageEditor } = useAccount().files;
  const discardUploads = useDiscardUploads();
  const runAction = useActionRunner();

  return (
    <Columns>
      <FilledButton
        variant="dangerSecondary"
        label="Discard upload"
        onPress={() => discardUploads(target)}
      />
      <FilledButton
        variant="secondary"
        label="Retry upload"
        onPress={() => runAction(() => pageEditor.retryFailedUploads(target))}
      />
    </Columns>
  );
}
