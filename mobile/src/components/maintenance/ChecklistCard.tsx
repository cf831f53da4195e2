import { isRecurring } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecords } from '../../hooks/core/useOpenHome';
import { SPACING } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { Card } from '../data/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** A home counts as new until it has a recurring task or more items than this. */
const MAX_NEW_HOME_ITEM_COUNT = 2;

/** Offers the maintenance checklist on a new home's Dashboard. */
export function ChecklistCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const items = useRecords('items');
  const tasks = useRecords('tasks');
  if (items.length > MAX_NEW_HOME_ITEM_COUNT || tasks.some(isRecurring)) return null;

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="format-list-checks" tone="accent" isRound />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            Set up your maintenance
          </Text>
          <Text variant="detail" tone="muted">
            Check off what you have, and Gable adds the items and their schedule.
          </Text>
        </View>
      </View>
      <FilledButton
        label="Start checklist"
        onPress={() => navigation.navigate('MaintenanceChecklist')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
