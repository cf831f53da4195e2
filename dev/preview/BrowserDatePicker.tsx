import { isCalendarDate } from '@gable/domain';
import { FilledButton } from '@gable/mobile/src/components/buttons/FilledButton';
import { Sheet } from '@gable/mobile/src/components/dialogs/Sheet';
import type { DatePickerProps } from '@gable/mobile/src/services/device/deviceServices';
import { FONT_FAMILIES, RADIUS, SPACING } from '@gable/mobile/src/styles/theme';
import { type CSSProperties, type ReactElement, useState } from 'react';

export function BrowserDatePicker({
  title,
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Selected date"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      <FilledButton
        label="Done"
        isDisabled={!isCalendarDate(date)}
        onPress={() => onConfirm(date)}
      />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  padding: SPACING.md,
  border: '1px solid gray',
  borderRadius: RADIUS.card,
  font: `16px ${FONT_FAMILIES.regular}`,
};
