import { STARTER_ITEM_NAMES } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';
import { SPACING } from '../../styles/theme';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Opens the item form with a common item's name filled in. */
export function StarterItemChips(): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  return (
    <View style={styles.container}>
      <Text variant="detail" tone="muted" isCentered>
        Or start with
      </Text>
      <View style={styles.chips}>
        {STARTER_ITEM_NAMES[home.kind].map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => navigation.navigate('ItemForm', { initialName: name })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into EmptyState's padding, so that three chips fit on one line.
  container: { alignSelf: 'stretch', marginHorizontal: -SPACING.lg, marginTop: SPACING.lg },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
