import {
  type CalendarDate,
  formatMonthAndYear,
  formatSpecLabel,
  isExpiringSoon,
  type Item,
  listSpecs,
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
