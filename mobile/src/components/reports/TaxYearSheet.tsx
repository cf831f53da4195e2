import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useTaxYears } from '../../hooks/reports/useReports';
import { OptionRow } from '../dialogs/OptionRow';
import { Sheet } from '../dialogs/Sheet';
import { IconTile } from '../ui/IconTile';

interface TaxYearSheetProps {
  onSelect: (year: number) => void;
  onDismiss: () => void;
}

export function TaxYearSheet({ onSelect, onDismiss }: TaxYearSheetProps): ReactElement {
  const taxYears = useTaxYears();
  return (
    <Sheet title="Which year?" onDismiss={onDismiss}>
      <ScrollView>
        {taxYears.map(({ year, summary }) => (
          <OptionRow
            key={year}
            role="button"
            leading={<IconTile icon="calendar-blank-outline" tone="success" />}
            label={String(year)}
            detail={summary}
            onPress={() => {
              onDismiss();
              onSelect(year);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
