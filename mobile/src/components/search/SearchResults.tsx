import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchTermsContext } from './HighlightedText';
import { SearchResultRow } from './SearchResultRow';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { useProgressiveEntries } from '../../hooks/core/useProgressiveEntries';
import { useSearch } from '../../hooks/search/useSearch';
import { GUTTER, SPACING } from '../../styles/theme';
import { EmptyState } from '../data/EmptyState';
import { GroupedList } from '../data/GroupedList';
import { LoadingState } from '../data/LoadingState';
import { ChoiceChips } from '../ui/ChipRow';

export function SearchResults({ query }: { query: string }): ReactElement {
  const isLoading = useIsHomeLoading();
  const { terms, groups, tableOptions, table, setTable } = useSearch(query);
  const shownOptions = useProgressiveEntries(tableOptions);
  if (isLoading && groups.length === 0) return <LoadingState />;

  return (
    <SearchTermsContext value={terms}>
      {tableOptions.length > 0 && (
        <View style={styles.filters}>
          <ChoiceChips label="Show" options={shownOptions} value={table} onChange={setTable} />
        </View>
      )}
      <GroupedList
        scrollResetKey={`${table} ${query}`}
        groups={groups}
        renderRow={(result) => <SearchResultRow result={result} />}
        emptyState={
          terms.length === 0 ? (
            <EmptyState
              icon="magnify"
              title="Find anything"
              message="A filter size, a serial number, a contractor or a word on a receipt."
            />
          ) : (
            <EmptyState
              icon="magnify-close"
              title="No results"
              message="Check the spelling, or try fewer words."
            />
          )
        }
      />
    </SearchTermsContext>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: 6 },
});
