import { EXPIRY_REMINDER_DAYS } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import type { LabeledOption } from '../../utils/options';
import { formatHour } from '../../utils/reminderLabels';
import { FilledButton } from '../buttons/FilledButton';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { OptionSheet } from '../dialogs/OptionSheet';
import { SwitchRow } from '../form/SwitchRow';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const HOURS_PER_DAY = 24;
const FIRST_LISTED_HOUR = 6;

const HOUR_OPTIONS = Array.from({ length: HOURS_PER_DAY }, (_, index): LabeledOption<number> => {
  const hour = (FIRST_LISTED_HOUR + index) % HOURS_PER_DAY;
  return { value: hour, label: formatHour(hour) };
});

export function ReminderControls(): ReactElement {
  const { status, hour, isBlocked, setEnabled, setHour, allowNotifications } =
    useReminderSettings();
  const [isHourSheetOpen, setIsHourSheetOpen] = useState(false);

  return (
    <>
      <RowCard>
        <SwitchRow
          appearance={{ icon: 'bell-ring', tone: 'accent' }}
          label="Remind me"
          detail="All homes and cars"
          isOn={status !== 'off'}
          onChange={setEnabled}
        />
        {status !== 'off' && (
          <ListRow
            leading={<IconTile icon="clock-outline" tone="info" />}
            title="Time of day"
            value={<Text tone="muted">{formatHour(hour)}</Text>}
            hasChevron
            onPress={() => setIsHourSheetOpen(true)}
          />
        )}
      </RowCard>
      <Text variant="detail" tone="muted">
        One notification on each day that something is due: tasks that are yours or unassigned, and
        warranties and policies {EXPIRY_REMINDER_DAYS} days before they end.
      </Text>
      {status === 'denied' && (
        <Notice
          icon="bell-off"
          tone="warning"
          title="Notifications are turned off"
          message="Gable can’t remind you until you allow them on this phone."
        />
      )}
      {(status === 'denied' || status === 'unrequested') && (
        <FilledButton
          label={isBlocked ? 'Open phone settings' : 'Allow notifications'}
          onPress={allowNotifications}
        />
      )}
      {isHourSheetOpen && (
        <OptionSheet
          title="Time of day"
          options={HOUR_OPTIONS}
          value={hour}
          onChange={setHour}
          onDismiss={() => setIsHourSheetOpen(false)}
        />
      )}
    </>
  );
}
