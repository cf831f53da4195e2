import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchResultRow } from './SearchResultRow';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { useSearch } from '../../hooks/search/useSearch';
import { GUTTER, SPACING } from '../../styles/theme';
import { EmptyState } from '../data/EmptyState';
import { GroupedList } from '../data/GroupedList';
import { LoadingState } from '../data/LoadingState';
import { ChoiceChips } from '../ui/ChipRow';

/** Memoized, so that a keystroke updates the field before the results. */
export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const isLoading = useIsHomeLoading();
  const { terms, groups, tableOptions, table, setTable } = useSearch(query);
  if (isLoading && groups.length === 0) return <LoadingState />;

  return (
    <>
      {tableOptions.length > 0 && (
        <View style={styles.filters}>
          <ChoiceChips label="Show" options={tableOptions} value={table} onChange={setTable} />
        </View>
      )}
      <GroupedList
        scrollResetKey={`${table} ${query}`}
        groups={groups}
        renderRow={(result) => <SearchResultRow result={result} terms={terms} />}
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
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: 6 },
});
