import {
  type CalendarDate,
  compareStrings,
  isExpiringSoon,
  isItemWarranty,
  isPolicyType,
} from '@gable/domain';
import { useMemo } from 'react';

import { type Appearance, DOCUMENT_APPEARANCES, getItemAppearance } from '../../styles/appearance';
import { useAppNavigation } from '../core/useAppNavigation';
import { useRecordMap, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

export interface Expiration {
  id: string;
  name: string;
  endDate: CalendarDate;
  appearance: Appearance;
  isInsurance?: boolean;
  openRecord: () => void;
}

/** The warranties and insurance policies that end within 60 days, earliest first. */
export function useExpirations(): Expiration[] {
  const navigation = useAppNavigation();
  const items = useRecords('items');
  const itemMap = useRecordMap('items');
  const documents = useRecords('documents');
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
    for (const document of documents) {
      const { id, title, type, expiresOn } = document;
      if (!isPolicyType(type) || !expiresOn || !isExpiringSoon(expiresOn, today)) continue;
      if (isItemWarranty(document, itemMap)) continue;
      expirations.push({
        id,
        name: title,
        endDate: expiresOn,
        appearance: DOCUMENT_APPEARANCES[type],
        isInsurance: type === 'insurance',
        openRecord: () => navigation.navigate('DocumentDetail', { documentId: id }),
      });
    }
    return expirations.sort((left, right) => compareStrings(left.endDate, right.endDate));
  }, [documents, itemMap, items, navigation, today]);
}
