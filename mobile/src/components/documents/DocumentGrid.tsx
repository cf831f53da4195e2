import {
  type DocumentType,
  formatInteger,
  groupByKey,
  type HomeDocument,
  splitIntoChunks,
} from '@gable/domain';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentCard } from './DocumentCard';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import { SPACING } from '../../styles/theme';
import { DOCUMENT_GROUPS } from '../../utils/documentLabels';
import { SectionHeading } from '../data/Section';
import { VirtualList } from '../data/VirtualList';

interface DocumentGridProps {
  documents: HomeDocument[];
  /** False shows only the first documents of each type, with "See all". */
  isExpanded: boolean;
  onSeeAll: (type: DocumentType) => void;
  header: ReactNode;
  emptyState: ReactElement;
}

type GridEntry =
  | { kind: 'heading'; key: DocumentType; title: string; count: number; isTruncated: boolean }
  | { kind: 'row'; key: string; documents: HomeDocument[] };

const COLLAPSED_GROUP_SIZE = 4;

function buildEntries(
  documents: HomeDocument[],
  isExpanded: boolean,
  columnCount: number,
): GridEntry[] {
  const documentsByType = groupByKey(documents, (document) => document.type);
  return DOCUMENT_GROUPS.flatMap(({ value: type, label }): GridEntry[] => {
    const group = documentsByType.get(type);
    if (!group) return [];
    const visibleDocuments = isExpanded ? group : group.slice(0, COLLAPSED_GROUP_SIZE);
    return [
      {
        kind: 'heading',
        key: type,
        title: label,
        count: group.length,
        isTruncated: visibleDocuments.length < group.length,
      },
      ...splitIntoChunks(visibleDocuments, columnCount).map((row, index): GridEntry => ({
        kind: 'row',
        key: `${type}:${index}`,
        documents: row,
      })),
    ];
  });
}

/** A virtualized grid of thumbnails, grouped by type. */
export function DocumentGrid({
  documents,
  isExpanded,
  onSeeAll,
  header,
  emptyState,
}: DocumentGridProps): ReactElement {
  const columnCount = useIsCompact() ? 1 : 2;
  const entries = useMemo(
    () => buildEntries(documents, isExpanded, columnCount),
    [columnCount, documents, isExpanded],
  );

  function renderEntry(entry: GridEntry): ReactElement {
    if (entry.kind === 'heading') {
      const { key, title, isTruncated } = entry;
      const countText = formatInteger(entry.count);
      if (!isTruncated) return <SectionHeading title={title} />;
      const label = `See all ${countText}`;
      return (
        <SectionHeading
          title={title}
          action={{
            label,
            accessibilityLabel: `${label} in ${title}`,
            onPress: () => onSeeAll(key),
          }}
        />
      );
    }
    // Keyed by column, so that a recycled row reuses its cards.
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {entry.documents[columnIndex] && (
              <DocumentCard document={entry.documents[columnIndex]} />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item }) => renderEntry(item)}
      header={header}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md },
  cell: { flex: 1 },
});
