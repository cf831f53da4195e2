import {
  documentMatcher,
  type DocumentType,
  type HomeDocument,
  parseSearchTerms,
  sortDocumentsNewestFirst,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import { useRecords } from '../core/useOpenHome';

interface DocumentList {
  hasDocuments: boolean;
  /** Newest first. */
  matches: HomeDocument[];
  isFiltered: boolean;
  query: string;
  setQuery: (query: string) => void;
  type: DocumentType | null;
  setType: (type: DocumentType | null) => void;
}

/** The Docs tab's documents, which leave out item photos. */
export function useDocumentList(): DocumentList {
  const records = useRecords('documents');
  const [query, setQuery] = useState('');
  const [type, setType] = useState<DocumentType | null>(null);

  const documents = useMemo(
    () => sortDocumentsNewestFirst(records.filter((document) => document.type !== 'photo')),
    [records],
  );
  const matches = useMemo(() => {
    const terms = parseSearchTerms(query);
    return documents.filter(
      (document) =>
        (type === null || document.type === type) && documentMatcher.isMatch(document, terms),
    );
  }, [query, documents, type]);

  return {
    hasDocuments: documents.length > 0,
    matches,
    isFiltered: type !== null || query.trim() !== '',
    query,
    setQuery,
    type,
    setType,
  };
}
