import type { HomeDocument } from '@gable/domain';

import { useUploadProgress } from './useUploadProgress';

/** Whether `document` has a PDF, on the server or still waiting on this phone. */
export function useIsPdf(document: HomeDocument | undefined): boolean {
  const progress = useUploadProgress(document);
  return Boolean(document?.pdfKey ?? progress?.isPdf);
}
