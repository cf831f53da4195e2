import { findLiveRecord } from './deletion';
import { listAncestors } from './parts';
import type { Item } from '../models/item';
import type { Unit } from '../models/unit';
import { groupByKey, sumValues } from '../utils/collections';
import { foldText, joinParts, sortByText } from '../values/text';

interface InventoryRecords {
  items: ReadonlyMap<string, Item>;
  units: ReadonlyMap<string, Unit>;
}

export interface LocationGroup {
  /** Empty for the items that have no location. */
  location: string;
  items: Item[];
}

/** "Unit 2 · Kitchen". A part with no unit or location of its own is where its parent is. */
export function describeItemLocation(item: Item, records: InventoryRecords): string {
  const ancestors = listAncestors(records.items, item);
  const unitId = item.unitId ?? ancestors.find((entry) => entry.unitId !== null)?.unitId;
  const location = item.location ?? ancestors.find((entry) => entry.location !== null)?.location;
  const unit = findLiveRecord(records.units, unitId);
  return unit ? joinParts([unit.label, location]) : (location ?? '');
}

/** Groups by location, ignoring case and accents, in alphabetical order with "no location" last. */
export function groupItemsByLocation(
  items: readonly Item[],
  records: InventoryRecords,
): LocationGroup[] {
  const entries = items.map((item) => ({ item, location: describeItemLocation(item, records) }));
  const groups = [...groupByKey(entries, (entry) => foldText(entry.location)).values()].map(
    (group) => ({
      location: group[0]?.location ?? '',
      items: group.map((entry) => entry.item),
    }),
  );
  return [
    ...sortByText(
      groups.filter((group) => group.location !== ''),
      (group) => group.location,
    ),
    ...groups.filter((group) => group.location === ''),
  ];
}

export function sumItemValues(items: readonly Item[]): number {
  return sumValues(items, (item) => item.purchasePriceCents);
}

/** Label and value pairs in alphabetical order, because jsonb does not keep insertion order. */
export function listSpecs(item: Pick<Item, 'specs'>): { label: string; value: string }[] {
  const specs = Object.entries(item.specs).map(([label, value]) => ({ label, value }));
  return sortByText(specs, (spec) => spec.label);
}

/** Shows a key such as `filter_size` as "Filter size", and any other label as it was typed. */
export function formatSpecLabel(label: string): string {
  if (!/^[a-z0-9_]+$/.test(label)) return label;
  return label.charAt(0).toUpperCase() + label.slice(1).replaceAll('_', ' ');
}
