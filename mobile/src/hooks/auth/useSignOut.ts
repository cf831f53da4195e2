import { formatCount } from '@gable/domain';

import {
  type AccountState,
  selectRejectedCount,
  selectUnsentCount,
} from '../../stores/accountStore';
import { useAccount, useFeedback, useSessionManager } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

/** What signing out does to the account's data on this phone. */
export function describeSignOut(state: AccountState): string {
  const unsyncedCount = selectUnsentCount(state) + selectRejectedCount(state);
  return unsyncedCount > 0
    ? `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced yet, and will be lost if you sign out now.`
    : 'Your records will be removed from this phone. They stay safe in your account.';
}

/** Returns the function that signs out after a confirmation, which warns about unsent changes. */
export function useSignOut(): () => void {
  const sessionManager = useSessionManager();
  const { store } = useAccount();
  const { requestConfirmation, hideSnackbar } = useFeedback();
  const runAction = useActionRunner();

  async function confirmAndSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: 'Sign out?',
      message: describeSignOut(store.getState()),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    hideSnackbar();
    await sessionManager.signOut();
  }

  return () => runAction(confirmAndSignOut);
}
