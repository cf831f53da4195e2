import {
  type CalendarDate,
  type DeviceSession,
  formatShortDate,
  toCalendarDate,
} from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { TextButton } from '../../components/buttons/TextButton';
import { RowCard } from '../../components/data/Card';
import { ListRow } from '../../components/data/ListRow';
import { ServerDataFallback } from '../../components/data/ServerDataFallback';
import { RequestDialog } from '../../components/dialogs/RequestDialog';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { useAccount, useFeedback } from '../../hooks/core/contexts';
import { useServerData } from '../../hooks/core/useServerData';
import { useToday } from '../../hooks/core/useToday';
import { deleteSession, fetchSessions } from '../../services/api/accountApi';

function getDeviceName(session: DeviceSession): string {
  return session.deviceName || 'Unnamed device';
}

function describeLastUse(session: DeviceSession, today: CalendarDate): string {
  if (session.isCurrent) return 'This device';
  const date = toCalendarDate(new Date(session.lastUsedAt));
  return `Last used ${date === today ? 'today' : formatShortDate(date, today)}`;
}

export function DevicesScreen(): ReactElement {
  const { api } = useAccount();
  const { showSnackbar } = useFeedback();
  const today = useToday();
  const sessions = useServerData(() => fetchSessions(api));
  const [selectedSession, setSelectedSession] = useState<DeviceSession | null>(null);

  async function signOutDevice(session: DeviceSession): Promise<void> {
    await deleteSession(api, session.id);
    await sessions.reloadData();
    showSnackbar(`${getDeviceName(session)} signed out`);
  }

  return (
    <StackScreen title="Signed-in devices">
      <ScrollContent>
        <ServerDataFallback serverData={sessions} rowCount={2} />
        <RowCard>
          {sessions.data?.map((session) => (
            <ListRow
              key={session.id}
              leading={<IconTile icon="cellphone" tone={session.isCurrent ? 'accent' : 'muted'} />}
              title={getDeviceName(session)}
              subtitle={describeLastUse(session, today)}
              trailingControl={
                !session.isCurrent && (
                  <TextButton
                    label="Sign out"
                    accessibilityLabel={`Sign out ${getDeviceName(session)}`}
                    tone="danger"
                    onPress={() => setSelectedSession(session)}
                  />
                )
              }
            />
          ))}
        </RowCard>
        <Text variant="detail" tone="muted">
          Lost a phone? Sign it out here. If someone may know your password, change it too.
        </Text>
      </ScrollContent>
      {selectedSession && (
        <RequestDialog
          icon="cellphone-remove"
          title={`Sign out ${getDeviceName(selectedSession)}?`}
          message="It loses access right away. Your records are removed from it the next time Gable connects there."
          confirmLabel="Sign out"
          isDestructive
          sendRequest={() => signOutDevice(selectedSession)}
          onClose={() => setSelectedSession(null)}
        />
      )}
    </StackScreen>
  );
}
