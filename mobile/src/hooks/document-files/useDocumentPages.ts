import type { HomeDocument } from '@gable/domain';
import { useMemo } from 'react';

import { useDocumentUploads } from './useDocumentUploads';
import { getUploadedFile, listVisiblePageKeys, type Upload } from '../../services/uploads/uploads';

export interface DocumentPage {
  homeId: string;
  documentId: string;
  /** The same before and after the upload. */
  key: string;
  status: Upload['status'];
}

/** The document's pages in order, uploaded and queued. */
export function useDocumentPages(document: HomeDocument | undefined): DocumentPage[] {
  const uploads = useDocumentUploads(document?.id);

  return useMemo(() => {
    if (!document) return [];
    return listVisiblePageKeys(document, uploads).map((key) => {
      const upload = uploads.find((entry) => getUploadedFile(entry)?.key === key);
      return {
        homeId: document.homeId,
        documentId: document.id,
        key,
        status: upload?.status ?? 'uploaded',
      };
    });
  }, [document, uploads]);
}
