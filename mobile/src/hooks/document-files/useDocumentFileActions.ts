import { DomainError, type HomeDocument } from '@gable/domain';

import type { LocalFile } from '../../services/device/fileStore';
import { findVisiblePdfKey, listVisiblePageKeys } from '../../services/uploads/uploads';
import { useAccount } from '../core/contexts';
import { useHomeId } from '../core/useOpenHome';

interface DocumentFileActions {
  /** Resolves to the new pages' keys, in order. Removes `replacedKeys` in the same change. */
  addPages: (documentId: string, uris: string[], replacedKeys?: string[]) => Promise<string[]>;
  addPdf: (documentId: string, uri: string) => Promise<void>;
  removePage: (documentId: string, key: string) => Promise<void>;
  reorderPages: (documentId: string, keys: string[]) => Promise<void>;
  /** These two give a copy for the share sheet, named after the document. */
  getPageFile: (document: HomeDocument, key: string) => Promise<LocalFile>;
  getPdfFile: (document: HomeDocument) => Promise<LocalFile>;
}

/** Acts on the files of the open home's saved documents. Every change works offline. */
export function useDocumentFileActions(): DocumentFileActions {
  const { files, store } = useAccount();
  const { pageEditor, pageCache, temporaryFiles } = files;
  const homeId = useHomeId();

  async function getPageFile(document: HomeDocument, key: string): Promise<LocalFile> {
    const page = await pageCache.loadFile({
      homeId,
      documentId: document.id,
      key,
      variant: 'page',
    });
    const pageKeys = listVisiblePageKeys(document, store.getState().uploads);
    const suffix = pageKeys.length > 1 ? ` page ${pageKeys.indexOf(key) + 1}` : '';
    return temporaryFiles.copyFile(`${document.title}${suffix}.jpg`, page.uri);
  }

  async function getPdfFile(document: HomeDocument): Promise<LocalFile> {
    const key = findVisiblePdfKey(document, store.getState().uploads);
    if (!key) throw new DomainError('not_found', `document ${document.id} has no PDF`);
    const pdf = await pageCache.loadFile({ homeId, documentId: document.id, key, variant: 'pdf' });
    return temporaryFiles.copyFile(`${document.title}.pdf`, pdf.uri);
  }

  return {
    addPages: (documentId, uris, replacedKeys) =>
      pageEditor.addPages({ homeId, documentId }, uris, replacedKeys),
    addPdf: (documentId, uri) => pageEditor.addPdf({ homeId, documentId }, uri),
    removePage: (documentId, key) => pageEditor.removePage({ homeId, documentId }, key),
    reorderPages: (documentId, keys) => pageEditor.reorderPages({ homeId, documentId }, keys),
    getPageFile,
    getPdfFile,
  };
}
