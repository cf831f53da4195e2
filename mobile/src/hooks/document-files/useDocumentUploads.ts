import { useShallow } from 'zustand/react/shallow';

import type { Upload } from '../../services/uploads/uploads';
import { useAccountState } from '../core/contexts';

/** The document's entries in the upload queue. */
export function useDocumentUploads(documentId: string | undefined): Upload[] {
  return useAccountState(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.documentId === documentId)),
  );
}
