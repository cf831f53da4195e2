import type { HomeDocument } from '@gable/domain';

import { useDocumentUploads } from './useDocumentUploads';
import { getUploadedFile, type Upload } from '../../services/uploads/uploads';
import { describeErrorCode } from '../../utils/errorMessages';

export interface UploadProgress {
  status: 'waiting' | 'uploading' | 'failed';
  /** The document has no pages to show for a PDF until the server has rendered them. */
  isPdf: boolean;
  uploadedCount: number;
  totalCount: number;
  errorMessage: string | null;
}

function isPdfUpload(upload: Upload): boolean {
  return getUploadedFile(upload)?.variant === 'pdf';
}

function isComplete(upload: Upload, document: HomeDocument | undefined): boolean {
  if (upload.status !== 'uploaded') return false;
  return !isPdfUpload(upload) || document?.pdfKey === getUploadedFile(upload)?.key;
}

/** Null when the server has all of the document's files. */
export function useUploadProgress(document: HomeDocument | undefined): UploadProgress | null {
  const uploads = useDocumentUploads(document?.id).filter(getUploadedFile);
  const remainingUploads = uploads.filter((upload) => !isComplete(upload, document));
  if (remainingUploads.length === 0) return null;

  const failedUpload = remainingUploads.find((upload) => upload.status === 'failed');
  const isWaiting = remainingUploads.every((upload) => upload.status === 'waiting');
  return {
    status: failedUpload?.status ?? (isWaiting ? 'waiting' : 'uploading'),
    isPdf: remainingUploads.some(isPdfUpload),
    uploadedCount: uploads.length - remainingUploads.length,
    totalCount: uploads.length,
    errorMessage: failedUpload ? describeErrorCode(failedUpload.errorCode) : null,
  };
}
