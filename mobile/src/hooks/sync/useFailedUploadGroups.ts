import { formatCount, joinParts } from '@gable/domain';

import type { RejectedGroup } from './useRejectedGroups';
import { ACCESS_LOST_CODE } from '../../services/sync/MutationQueue';
import { getUploadedFile, type Upload } from '../../services/uploads/uploads';
import { describeErrorCode } from '../../utils/errorMessages';
import { useAccount, useAccountState } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useDiscardUploads } from '../document-files/useDiscardUploads';

function describeUploads(uploads: Upload[]): string {
  const variants = uploads.map((upload) => getUploadedFile(upload)?.variant);
  const pageCount = variants.filter((variant) => variant === 'page').length;
  return joinParts([
    pageCount > 0 && formatCount(pageCount, 'new page'),
    variants.includes('pdf') && 'New PDF',
    variants.includes(undefined) && 'Edited pages',
  ]);
}

/** The entries of "Not synced" for refused uploads, one for each document. */
export function useFailedUploadGroups(): RejectedGroup[] {
  const { pageEditor } = useAccount().files;
  const discardUploads = useDiscardUploads();
  const runAction = useActionRunner();
  const homes = useAccountState((state) => state.homes);
  const uploads = useAccountState((state) => state.uploads);
  const failedUploads = uploads.filter((upload) => upload.status === 'failed');
  const uploadByDocumentId = new Map(failedUploads.map((upload) => [upload.documentId, upload]));

  return [...uploadByDocumentId].map(([documentId, upload]) => {
    const documentUploads = failedUploads.filter((entry) => entry.documentId === documentId);
    const homeState = homes.get(upload.homeId);
    const document = homeState?.records.documents.get(documentId);
    const errorCodes = homeState
      ? documentUploads.map((entry) => entry.errorCode)
      : [ACCESS_LOST_CODE];
    return {
      id: upload.id,
      title: document?.title ?? upload.documentTitle,
      summary: joinParts([describeUploads(documentUploads), upload.homeName]),
      reason: [...new Set(errorCodes)].map(describeErrorCode).join(' '),
      onRetry: document && (() => runAction(() => pageEditor.retryFailedUploads(upload))),
      onDiscard: () => discardUploads(upload),
    };
  });
}
