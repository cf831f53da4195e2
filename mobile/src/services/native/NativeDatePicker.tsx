import { toCalendarDate, toLocalNoon } from '@gable/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { FilledButton } from '../../components/buttons/FilledButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { GUTTER } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import type { DatePickerProps } from '../device/deviceServices';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <CalendarSheet {...props} /> : <AndroidDateDialog {...props} />;
}

function CalendarSheet({
  title,
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [instant, setInstant] = useState(() => toLocalNoon(initialDate));
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.calendar}>
        <DateTimePicker
          mode="date"
          display="inline"
          value={instant}
          onValueChange={(_event, value) => setInstant(value)}
          accentColor={colors.primary}
          themeVariant={dark ? 'dark' : 'light'}
        />
      </ScrollView>
      <FilledButton label="Done" onPress={() => onConfirm(toCalendarDate(instant))} />
    </Sheet>
  );
}

/** Uses the imperative API, because the component reopens its dialog whenever a callback changes. */
function AndroidDateDialog({ initialDate, onConfirm, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_event, value) => onConfirm(toCalendarDate(value)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  // The inline calendar is 320 points wide.
  scrollView: { marginHorizontal: -GUTTER },
  calendar: { alignItems: 'center' },
});
