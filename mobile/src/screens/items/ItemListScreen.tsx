import {
  formatCount,
  formatRoundedAmount,
  type Item,
  ITEM_CATEGORIES,
  type ItemCategory,
} from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { SummaryStrip } from '../../components/data/SummaryStrip';
import { OptionSheet } from '../../components/dialogs/OptionSheet';
import { ItemListRow } from '../../components/items/ItemListRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { StarterItemChips } from '../../components/maintenance/StarterItemChips';
import { ChoiceChips } from '../../components/ui/ChipRow';
import { SearchField } from '../../components/ui/SearchField';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { type ItemSortOrder, useItemList } from '../../hooks/items/useItemList';
import { buildOptions, type LabeledOption } from '../../utils/options';

const CATEGORY_OPTIONS: LabeledOption<ItemCategory | null>[] = [
  { value: null, label: 'All' },
  ...buildOptions(ITEM_CATEGORIES, {
    appliance: 'Appliances',
    system: 'Systems',
    part: 'Parts',
    furniture: 'Furniture',
    electronics: 'Electronics',
    vehicle_part: 'Vehicle parts',
    other: 'Other',
  }),
];

const SORT_OPTIONS: LabeledOption<ItemSortOrder>[] = [
  { value: 'location', label: 'Location' },
  { value: 'name', label: 'Name' },
  { value: 'value', label: 'Highest value' },
  { value: 'newest', label: 'Recently added' },
];

export function ItemListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const list = useItemList();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const addItem = (): void => navigation.navigate('ItemForm', {});

  function showAllItems(): void {
    list.setQuery('');
    list.setCategory(null);
  }

  function renderItemRow(item: Item): ReactElement {
    return (
      <ItemListRow
        item={item}
        partCount={list.countParts(item)}
        showsPrice={list.sortOrder === 'value'}
      />
    );
  }

  if (!list.hasItems) {
    return (
      <TabScreen title="Items">
        <ScrollContent>
          <EmptyState
            icon="archive-outline"
            title="No items yet"
            message="Keep model numbers, filter sizes and warranties where you can find them."
            action={{ icon: 'plus', label: 'Add item', onPress: addItem }}
          >
            <StarterItemChips />
            <TextButton
              label="Import a spreadsheet"
              onPress={() => navigation.navigate('CsvImport')}
            />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Items"
      actions={[{ icon: 'sort', label: 'Sort items', onPress: () => setIsSortSheetOpen(true) }]}
      fab={{ label: 'Add item', onPress: addItem }}
    >
      <GroupedList
        groups={list.groups}
        renderRow={renderItemRow}
        header={
          <>
            <SearchField
              label="Search items"
              placeholder="Name, brand, model or serial"
              query={list.query}
              onChange={list.setQuery}
            />
            <ChoiceChips
              label="Category"
              options={CATEGORY_OPTIONS}
              value={list.category}
              onChange={list.setCategory}
            />
            {list.matchCount > 0 && (
              <SummaryStrip
                label={formatCount(list.matchCount, 'item')}
                value={
                  list.totalValueCents > 0
                    ? formatRoundedAmount(list.totalValueCents, currency)
                    : undefined
                }
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title="No matching items"
            message="Try another word or category."
            action={{ variant: 'secondary', label: 'Show all items', onPress: showAllItems }}
          />
        }
      />
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={list.sortOrder}
          onChange={list.setSortOrder}
          onDismiss={() => setIsSortSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
