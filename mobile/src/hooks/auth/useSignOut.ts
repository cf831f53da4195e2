import { formatCount } from '@gable/domain';

import { selectRejectedCount, selectUnsentCount } from '../../stores/accountStore';
import { useAccount, useFeedback, useSessionManager } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

/** Returns the function that signs out after a confirmation, which warns about unsent changes. */
export function useSignOut(): () => void {
  const sessionManager = useSessionManager();
  const { store } = useAccount();
  const { requestConfirmation, hideSnackbar } = useFeedback();
  const runAction = useActionRunner();

  async function confirmAndSignOut(): Promise<void> {
    const state = store.getState();
    const unsyncedCount = selectUnsentCount(state) + selectRejectedCount(state);
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: 'Sign out?',
      message:
        unsyncedCount > 0
          ? `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced yet, and will be lost if you sign out now.`
          : 'Your records will be removed from this phone. They stay safe in your account.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    hideSnackbar();
    await sessionManager.signOut();
  }

  return () => runAction(confirmAndSignOut);
}
