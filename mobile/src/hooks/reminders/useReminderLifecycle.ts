import { reminderTargetSchema } from '@gable/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  useDestinationStore,
  useReminderScheduler,
  useServices,
  useSessionManager,
} from '../core/contexts';

/** Runs the reminder scheduler and opens the target of a tapped reminder. Mount it once. */
export function useReminderLifecycle(): void {
  const { notifications } = useServices();
  const scheduler = useReminderScheduler();
  const sessionStore = useSessionManager().store;
  const destinationStore = useDestinationStore();

  useEffect(() => scheduler.subscribeToSession(sessionStore), [scheduler, sessionStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      scheduler.setForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, [scheduler]);

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        // A target that another version of the app scheduled may be unknown; the app then just opens.
        const target = reminderTargetSchema.safeParse(data);
        if (target.success) destinationStore.setState({ destination: target.data });
      }),
    [destinationStore, notifications],
  );
}
