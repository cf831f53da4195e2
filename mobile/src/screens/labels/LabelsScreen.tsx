import { joinParts, LABELS_PER_PAGE } from '@gable/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { LoadingState } from '../../components/data/LoadingState';
import { LabelChoiceRow } from '../../components/labels/LabelChoiceRow';
import { LabelSheetFooter } from '../../components/labels/LabelSheetFooter';
import { StackScreen } from '../../components/layout/StackScreen';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useIsHomeLoading } from '../../hooks/core/useOpenHome';
import { type LabelTable, useLabelChoices } from '../../hooks/labels/useLabelChoices';
import { useLabelSheet } from '../../hooks/labels/useLabelSheet';
import type { RouteProps } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';

function formatSegmentLabel(title: string, selectedIds: string[]): string {
  return joinParts([title, selectedIds.length > 0 && String(selectedIds.length)]);
}

export function LabelsScreen({ navigation, route }: RouteProps<'Labels'>): ReactElement {
  const isLoading = useIsHomeLoading();
  const sheet = useLabelSheet(route.params.itemIds);
  const [table, setTable] = useState<LabelTable>('items');
  const [query, setQuery] = useState(route.params.query ?? '');
  const groups = useLabelChoices(table, query);
  const shownIds = groups.flatMap((group) => group.rows.map((row) => row.id));
  const areAllSelected = shownIds.every(sheet.isSelected);

  const header = (
    <>
      <SegmentedControl
        options={[
          { value: 'items', label: formatSegmentLabel('Items', sheet.itemIds) },
          { value: 'tasks', label: formatSegmentLabel('Tasks', sheet.taskIds) },
        ]}
        value={table}
        onChange={setTable}
      />
      <SearchField
        label={`Filter ${table}`}
        placeholder={`Search ${table}`}
        query={query}
        onChange={setQuery}
      />
      {shownIds.length > 0 && (
        <View style={styles.hintRow}>
          <Text variant="detail" tone="muted" style={styles.hint}>
            Print at 100% on Letter sheets of {LABELS_PER_PAGE} labels, each
            2⅝&nbsp;×&nbsp;1&nbsp;in.
          </Text>
          <TextButton
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() => sheet.setSelected(shownIds, !areAllSelected)}
          />
        </View>
      )}
    </>
  );

  function renderEmptyState(): ReactElement {
    if (query !== '') {
      return (
        <EmptyState icon="magnify" title={`No matching ${table}`} message="Try another word." />
      );
    }
    return table === 'items' ? (
      <EmptyState
        icon="qrcode"
        title="No items to label"
        message="Scanning an item’s label opens its specs and history."
        action={{
          icon: 'plus',
          label: 'Add item',
          onPress: () => navigation.navigate('ItemForm', {}),
        }}
      />
    ) : (
      <EmptyState
        icon="qrcode"
        title="No open tasks to label"
        message="Scanning a task’s label fills in a new task."
        action={{
          icon: 'plus',
          label: 'Add task',
          onPress: () => navigation.navigate('TaskForm', {}),
        }}
      />
    );
  }

  return (
    <StackScreen title="QR labels" isModal footer={<LabelSheetFooter sheet={sheet} />}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <GroupedList
          groups={groups}
          header={header}
          emptyState={renderEmptyState()}
          renderRow={(choice) => (
            <LabelChoiceRow
              choice={choice}
              isSelected={sheet.isSelected(choice.id)}
              onChange={(isSelected) => sheet.setSelected([choice.id], isSelected)}
            />
          )}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hintRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  hint: { flex: 1, minWidth: '55%' },
});
