import { buildExpensesCsv, EXPENSE_CATEGORY_LABELS, joinParts } from '@gable/domain';

import type { ExpenseList } from './useExpenseList';
import { useAccount, useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useHomeState } from '../core/useOpenHome';

/** Returns the function that offers the listed expenses as a CSV file in the share sheet. */
export function useExpenseExport({ matches, filter, units }: ExpenseList): () => void {
  const { sharing } = useServices();
  const { temporaryFiles } = useAccount().files;
  const homeState = useHomeState((state) => state);
  const runAction = useActionRunner();

  return () =>
    runAction(async () => {
      const baseName = joinParts(
        [
          homeState.home.name,
          units.find((unit) => unit.id === filter.unitId)?.label,
          filter.category && EXPENSE_CATEGORY_LABELS[filter.category].toLowerCase(),
          'expenses',
          filter.year?.toString(),
        ],
        ' ',
      );
      const file = await temporaryFiles.writeText(
        `${baseName}.csv`,
        buildExpensesCsv(matches, homeState),
      );
      await sharing.shareFile(file, 'text/csv');
    });
}
