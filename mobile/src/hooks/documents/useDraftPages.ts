import {
  buildOcrText,
  type HomeDocument,
  joinPageTexts,
  joinParts,
  MAX_PAGE_COUNT,
  splitPageTexts,
} from '@gable/domain';
import { useEffect, useRef, useState } from 'react';

import type { ScannedPage } from '../../services/scan/scannedPages';
import { useServices } from '../core/contexts';
import { useDocumentFileActions } from '../document-files/useDocumentFileActions';
import { type DocumentPage, useDocumentPages } from '../document-files/useDocumentPages';

/** A page in the document form: one that the document already has, or a new scan. */
export type DraftPage =
  | { id: string; text: string; savedPage: DocumentPage; scan?: undefined }
  | { id: string; text: string; scan: ScannedPage; savedPage?: undefined };

export interface DraftPages {
  pages: DraftPage[];
  hasChanges: boolean;
  addScans: (scans: ScannedPage[]) => void;
  replacePage: (index: number, scans: ScannedPage[]) => void;
  movePage: (index: number, newIndex: number) => void;
  removePage: (index: number) => void;
  /** The document's `ocrText` with these pages. */
  buildText: () => string;
  /** Applies the changes to a document that is already saved. */
  savePages: (documentId: string) => Promise<void>;
}

function buildScanDraft(scan: ScannedPage): DraftPage {
  return { id: scan.uri, text: buildOcrText(scan.lines), scan };
}

/** The form's list of pages. Nothing is added, moved or removed until `savePages`. */
export function useDraftPages(
  document: HomeDocument | undefined,
  initialScans: ScannedPage[],
): DraftPages {
  const { imageProcessor } = useServices();
  const fileActions = useDocumentFileActions();
  const [savedPages] = useState(useDocumentPages(document));
  const savedTexts = splitPageTexts(document?.ocrText ?? '', savedPages.length);
  const [pages, setPages] = useState<DraftPage[]>(() => [
    ...savedPages.map((savedPage, index) => ({
      id: savedPage.key,
      text: savedTexts?.[index] ?? '',
      savedPage,
    })),
    ...initialScans.map(buildScanDraft),
  ]);
  // What the document holds so far, so that a retry after a failed save repeats no step.
  const keyByIdRef = useRef(new Map(savedPages.map(({ key }) => [key, key])));

  const scansRef = useRef([...initialScans]);

  // Saving copies the scans, so their files are no longer needed however the form closes.
  useEffect(() => {
    const scans = scansRef.current;
    return () => scans.forEach((scan) => imageProcessor.deleteImage(scan.uri));
  }, [imageProcessor]);

  function spliceScans(index: number, deleteCount: number, scans: ScannedPage[]): void {
    scansRef.current.push(...scans);
    setPages([
      ...pages.slice(0, index),
      ...scans.map(buildScanDraft),
      ...pages.slice(index + deleteCount),
    ]);
  }

  function buildText(): string {
    const pageTexts = pages.map((page) => page.text);
    // Text that cannot be traced to its pages is kept whole.
    return savedTexts
      ? joinPageTexts(pageTexts)
      : joinParts([document?.ocrText, ...pageTexts], '\n');
  }

  function listRemovedPages(): { id: string; key: string }[] {
    return [...keyByIdRef.current]
      .filter(([id]) => !pages.some((page) => page.id === id))
      .map(([id, key]) => ({ id, key }));
  }

  async function savePages(documentId: string): Promise<void> {
    const keyById = keyByIdRef.current;
    const newUris = pages.flatMap(({ id, scan }) => (scan && !keyById.has(id) ? [scan.uri] : []));
    // A removal is permanent, so it follows the new pages unless they would exceed MAX_PAGE_COUNT.
    const replacedPages = keyById.size + newUris.length > MAX_PAGE_COUNT ? listRemovedPages() : [];
    const replacedKeys = replacedPages.map((page) => page.key);
    const newKeys = await fileActions.addPages(documentId, newUris, replacedKeys);
    for (const { id } of replacedPages) keyById.delete(id);
    newUris.forEach((uri, index) => {
      if (newKeys[index]) keyById.set(uri, newKeys[index]);
    });
    for (const { id, key } of listRemovedPages()) {
      await fileActions.removePage(documentId, key);
      keyById.delete(id);
    }

    const orderedKeys = pages.flatMap((page) => keyById.get(page.id) ?? []);
    const isReordered = [...keyById.values()].some((key, index) => key !== orderedKeys[index]);
    if (isReordered) await fileActions.reorderPages(documentId, orderedKeys);
  }

  function movePage(index: number, newIndex: number): void {
    const movedPages = [...pages];
    movedPages.splice(newIndex, 0, ...movedPages.splice(index, 1));
    setPages(movedPages);
  }

  return {
    pages,
    hasChanges:
      pages.length !== savedPages.length ||
      pages.some((page, index) => page.savedPage !== savedPages[index]),
    addScans: (scans) => spliceScans(pages.length, 0, scans),
    replacePage: (index, scans) => spliceScans(index, 1, scans),
    movePage,
    removePage: (index) => setPages(pages.filter((page) => page !== pages[index])),
    buildText,
    savePages,
  };
}
