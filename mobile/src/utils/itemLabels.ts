import {
  type CalendarDate,
  formatMonthAndYear,
  formatSpecLabel,
  groupItemsByLocation,
  isExpiringSoon,
  type Item,
  listSpecs,
  type RecordMaps,
} from '@gable/domain';

import type { Fact } from '../components/data/FactList';
import type { TextBadgeProps } from '../components/ui/TextBadge';

export function buildWarrantyBadge(
  { warrantyEnd }: Item,
  today: CalendarDate,
): TextBadgeProps | null {
  if (warrantyEnd === null) return null;
  if (warrantyEnd < today) return { label: 'Warranty ended', tone: 'muted' };
  return {
    label: `Warranty to ${formatMonthAndYear(warrantyEnd)}`,
    tone: isExpiringSoon(warrantyEnd, today) ? 'warning' : 'success',
  };
}

export function listSpecFacts(item: Item): Fact[] {
  return listSpecs(item).map(({ label, value }) => ({ label: formatSpecLabel(label), value }));
}

/** Items with no location get a heading only when another group has one. */
export function buildLocationGroups(
  items: Item[],
  records: Pick<RecordMaps, 'items' | 'units'>,
): { title: string; rows: Item[] }[] {
  const groups = groupItemsByLocation(items, records);
  const fallbackTitle = groups.length > 1 ? 'No location' : '';
  return groups.map((group) => ({ title: group.location || fallbackTitle, rows: group.items }));
}
