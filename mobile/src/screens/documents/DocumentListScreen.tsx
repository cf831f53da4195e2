import type { ReactElement } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/data/EmptyState';
import { DocumentGrid } from '../../components/documents/DocumentGrid';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { ChoiceChips } from '../../components/ui/ChipRow';
import { SearchField } from '../../components/ui/SearchField';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useDocumentList } from '../../hooks/documents/useDocumentList';
import { usePickPdf } from '../../hooks/documents/usePickPdf';
import { DOCUMENT_GROUPS } from '../../utils/documentLabels';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...DOCUMENT_GROUPS];

export function DocumentListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const list = useDocumentList();
  const pickPdf = usePickPdf();
  const type = list.type ?? undefined;
  const scanDocument = (): void => navigation.navigate('Scan', { type });
  const addPdf = (): void => pickPdf({ type });

  function showAllDocuments(): void {
    list.setQuery('');
    list.setType(null);
  }

  if (!list.hasDocuments) {
    return (
      <TabScreen title="Documents">
        <ScrollContent>
          <EmptyState
            icon="file-document-outline"
            title="No documents yet"
            message="Scan receipts, policies and manuals, then find them by any word on the page."
            action={{ icon: 'line-scan', label: 'Scan document', onPress: scanDocument }}
          >
            <TextButton label="Add a PDF" onPress={addPdf} />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Documents"
      actions={[{ icon: 'file-plus-outline', label: 'Add a PDF', onPress: addPdf }]}
      fab={{ icon: 'line-scan', label: 'Scan document', onPress: scanDocument }}
    >
      <DocumentGrid
        documents={list.matches}
        isExpanded={list.isFiltered}
        onSeeAll={list.setType}
        header={
          <>
            <SearchField
              label="Search documents"
              placeholder="Any word on the page"
              query={list.query}
              onChange={list.setQuery}
            />
            <ChoiceChips
              label="Type"
              options={TYPE_OPTIONS}
              value={list.type}
              onChange={list.setType}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title="No matching documents"
            message="Try another word or type."
            action={{
              variant: 'secondary',
              label: 'Show all documents',
              onPress: showAllDocuments,
            }}
          />
        }
      />
    </TabScreen>
  );
}
