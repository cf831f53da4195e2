import {
  buildTextSortKey,
  compareStrings,
  describeItemLocation,
  foldText,
  groupByKey,
  type Item,
  type ItemCategory,
  itemMatcher,
  memoizeByIdentity,
  parseSearchTerms,
  sortByKey,
  sumItemValues,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { buildLocationGroups } from '../../utils/itemLabels';
import { useRecordMap, useRecords } from '../core/useOpenHome';

export type ItemSortOrder = 'location' | 'name' | 'value' | 'newest';

interface ItemList {
  hasItems: boolean;
  groups: ListGroup<Item>[];
  matchCount: number;
  totalValueCents: number;
  countParts: (item: Item) => number;
  query: string;
  setQuery: (query: string) => void;
  category: ItemCategory | null;
  setCategory: (category: ItemCategory | null) => void;
  sortOrder: ItemSortOrder;
  setSortOrder: (sortOrder: ItemSortOrder) => void;
}

const getNameSortKey = memoizeByIdentity((item: Item) => buildTextSortKey(item.name));

function sortItems(items: Item[], sortOrder: ItemSortOrder): Item[] {
  const itemsByName = sortByKey(items, getNameSortKey);
  if (sortOrder === 'value') {
    return itemsByName.sort(
      (left, right) => (right.purchasePriceCents ?? -1) - (left.purchasePriceCents ?? -1),
    );
  }
  if (sortOrder === 'newest') {
    return itemsByName.sort((left, right) => compareStrings(right.createdAt, left.createdAt));
  }
  return itemsByName;
}

export function useItemList(): ItemList {
  const items = useRecords('items');
  const itemMap = useRecordMap('items');
  const unitMap = useRecordMap('units');
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ItemCategory | null>(null);
  const [sortOrder, setSortOrder] = useState<ItemSortOrder>('location');

  const sortedItems = useMemo(() => sortItems(items, sortOrder), [items, sortOrder]);
  const partsByParentId = useMemo(() => groupByKey(items, (item) => item.parentItemId), [items]);

  const matches = useMemo(() => {
    const terms = parseSearchTerms(query);
    return sortedItems.filter((item) => {
      if (category !== null && item.category !== category) return false;
      if (terms.length === 0) return true;
      const location = foldText(describeItemLocation(item, { items: itemMap, units: unitMap }));
      return itemMatcher.isMatch(
        item,
        terms.filter((term) => !location.includes(term)),
      );
    });
  }, [category, query, itemMap, sortedItems, unitMap]);

  const groups = useMemo(() => {
    if (sortOrder !== 'location') return [{ title: '', rows: matches }];
    return buildLocationGroups(matches, { items: itemMap, units: unitMap });
  }, [itemMap, matches, sortOrder, unitMap]);

  return {
    hasItems: items.length > 0,
    groups,
    matchCount: matches.length,
    totalValueCents: sumItemValues(matches),
    countParts: (item) => partsByParentId.get(item.id)?.length ?? 0,
    query,
    setQuery,
    category,
    setCategory,
    sortOrder,
    setSortOrder,
  };
}
