import { findCatalogEntry, type ItemCategory } from '@gable/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useHome } from '../core/useOpenHome';
import type { ItemFormController } from '../items/useItemForm';

/**
 * Makes the item form's default category follow its name, until the user picks a category.
 * `fallbackCategory` applies to a name that is not in the catalog; null turns the behaviour off.
 */
export function useCatalogCategory(
  { control, getFieldState, resetField }: ItemFormController['form'],
  fallbackCategory: ItemCategory | null,
): void {
  const home = useHome();
  const catalogCategory = useWatch({
    control,
    name: 'name',
    compute: (name) => findCatalogEntry(name, home.kind)?.category ?? null,
  });

  useEffect(() => {
    if (fallbackCategory === null || getFieldState('category').isDirty) return;
    resetField('category', { defaultValue: catalogCategory ?? fallbackCategory });
  }, [catalogCategory, fallbackCategory, getFieldState, resetField]);
}
