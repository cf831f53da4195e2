import { type CalendarDate, compareStrings, isExpiringSoon } from '@gable/domain';
import { useMemo } from 'react';

import { type Appearance, getItemAppearance } from '../../styles/appearance';
import { useAppNavigation } from '../core/useAppNavigation';
import { useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

export interface Expiration {
  id: string;
  name: string;
  endDate: CalendarDate;
  appearance: Appearance;
  openRecord: () => void;
}

/** The warranties that end within 60 days, earliest first. */
export function useExpirations(): Expiration[] {
  const navigation = useAppNavigation();
  const items = useRecords('items');
  const today = useToday();

  return useMemo(() => {
    const expirations = items.flatMap((item): Expiration[] => {
      const { id, name, warrantyEnd } = item;
      if (!warrantyEnd || !isExpiringSoon(warrantyEnd, today)) return [];
      return [
        {
          id,
          name,
          endDate: warrantyEnd,
          appearance: getItemAppearance(item),
          openRecord: () => navigation.navigate('ItemDetail', { itemId: id }),
        },
      ];
    });
    return expirations.sort((left, right) => compareStrings(left.endDate, right.endDate));
  }, [items, navigation, today]);
}
