import {
  compareStrings,
  DOCUMENT_TYPE_LABELS,
  foldText,
  type HomeDocument,
  joinParts,
  toFileBaseName,
} from '@gable/domain';

export interface DocumentFile {
  key: string;
  variant: 'page' | 'pdf';
  /** Inside the archive. */
  path: string;
}

/** Numbers repeated paths. Case and accents do not count, because some file systems ignore them. */
function createPathAllocator(): (path: string) => string {
  const countByFoldedPath = new Map<string, number>();
  return function allocatePath(path: string): string {
    const count = (countByFoldedPath.get(foldText(path)) ?? 0) + 1;
    countByFoldedPath.set(foldText(path), count);
    // The numbered path may be another document's title.
    return count === 1 ? path : allocatePath(`${path} (${count})`);
  };
}

function listFiles({ pageKeys, pdfKey }: HomeDocument, basePath: string): DocumentFile[] {
  const pageFiles = pageKeys.map((key, index): DocumentFile => ({
    key,
    variant: 'page',
    path: `${basePath} - page ${index + 1}.jpg`,
  }));
  return pdfKey
    ? [{ key: pdfKey, variant: 'pdf', path: `${basePath}.pdf` }, ...pageFiles]
    : pageFiles;
}

/** Names every file, by document id: "Documents/Receipt/2025-03-02 Dane Heating - page 1.jpg". */
export function nameDocumentFiles(documents: HomeDocument[]): Map<string, DocumentFile[]> {
  const allocatePath = createPathAllocator();
  return new Map(
    [...documents]
      .sort((left, right) => compareStrings(left.createdAt, right.createdAt))
      .map((document) => {
        const baseName = toFileBaseName(joinParts([document.docDate, document.title], ' '));
        const basePath = `Documents/${DOCUMENT_TYPE_LABELS[document.type]}/${baseName}`;
        return [document.id, listFiles(document, allocatePath(basePath))];
      }),
  );
}
