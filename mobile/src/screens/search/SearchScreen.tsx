import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchField } from '../../components/ui/SearchField';
import { useHome } from '../../hooks/core/useOpenHome';
import type { RouteProps } from '../../navigation/routes';
import { GUTTER, SPACING } from '../../styles/theme';

export function SearchScreen({ navigation }: RouteProps<'Search'>): ReactElement {
  const home = useHome();
  const [query, setQuery] = useState('');
  const label = `Search ${home.name}`;

  return (
    <Screen
      header={
        <>
          <View style={styles.header}>
            <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
            <View style={styles.field}>
              <SearchField
                label={label}
                placeholder={label}
                query={query}
                onChange={setQuery}
                autoFocus
              />
            </View>
          </View>
          <SyncBanner />
        </>
      }
    >
      <SearchResults query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: GUTTER,
  },
  field: { flex: 1 },
});
