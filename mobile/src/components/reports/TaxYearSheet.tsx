import type { ReactElement } from 'react';

import { useTaxYears } from '../../hooks/reports/useReports';
import { ActionSheet } from '../dialogs/ActionSheet';

interface TaxYearSheetProps {
  onSelect: (year: number) => void;
  onDismiss: () => void;
}

export function TaxYearSheet({ onSelect, onDismiss }: TaxYearSheetProps): ReactElement {
  const taxYears = useTaxYears();
  return (
    <ActionSheet
      title="Which year?"
      actions={taxYears.map(({ year, summary }) => ({
        icon: 'calendar-blank-outline',
        tone: 'success',
        label: String(year),
        detail: summary,
        onPress: () => onSelect(year),
      }))}
      onDismiss={onDismiss}
    />
  );
}
