import {
  buildCreateEdit,
  type Item,
  joinParts,
  listPartLevels,
  memoizeByIdentity,
} from '@gable/domain';
import { useMemo } from 'react';

import type { RecordChoice, RecordChoiceSource } from '../../components/dialogs/RecordPickerSheet';
import { getItemAppearance } from '../../styles/appearance';
import { useServices } from '../core/contexts';
import { useRecordMap, useRecords } from '../core/useOpenHome';
import { useSaveEdits } from '../core/useRecordActions';

const getItemChoice = memoizeByIdentity((item: Item): RecordChoice => ({
  id: item.id,
  name: item.name,
  detail: joinParts([item.brand, item.location]),
  appearance: getItemAppearance(item),
}));

/** The items for a picker, without the item `excludedItemId` and its parts. */
export function useItemChoices(excludedItemId?: string): RecordChoiceSource {
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const items = useRecords('items');
  const itemMap = useRecordMap('items');

  const choices = useMemo(() => {
    const excludedParts = new Set(
      excludedItemId ? listPartLevels(itemMap, excludedItemId).flat() : [],
    );
    return items
      .filter((item) => item.id !== excludedItemId && !excludedParts.has(item))
      .map(getItemChoice);
  }, [excludedItemId, itemMap, items]);

  async function createRecord(name: string): Promise<string> {
    const itemId = createId();
    await saveEdits([buildCreateEdit('items', itemId, { name })]);
    return itemId;
  }

  return { noun: 'item', choices, createRecord };
}
