import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { formatHour } from '../../utils/reminderLabels';
import { MenuRow } from '../data/Menu';

export function RemindersMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const { status, hour } = useReminderSettings();
  return (
    <MenuRow
      icon={status === 'off' || status === 'denied' ? 'bell-off' : 'bell'}
      label="Reminders"
      value={
        { on: formatHour(hour), off: 'Off', unrequested: 'Not set up', denied: 'Not allowed' }[
          status
        ]
      }
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
