import { INVITES_APP_URL, parseSignInAppUrl, type Profile } from '@gable/domain';
import { useRef } from 'react';

import { describeSignOut } from './useSignOut';
import { hasErrorCode } from '../../services/api/ApiClient';
import type { Account } from '../../services/session/Account';
import { describeError, isExpectedError } from '../../utils/errorMessages';
import { useFeedback, useServices, useSessionManager } from '../core/contexts';
import { useIncomingLinks } from '../core/useIncomingLinks';

/** Handles the links of Gable's emails: signs in with a magic link, or shows the invites. */
export function useIncomingMailLinks(): void {
  const sessionManager = useSessionManager();
  const { reportError } = useServices();
  const { requestConfirmation, showSnackbar, hideSnackbar } = useFeedback();
  // The system can deliver the launch URL both as the initial URL and as an event.
  const handledTokensRef = useRef(new Set<string>());

  function confirmSwitch({ store }: Account, newProfile: Profile): Promise<boolean> {
    return requestConfirmation({
      icon: 'account-switch-outline',
      title: 'Switch accounts?',
      message: `This link is for ${newProfile.email}, so it signs you out of ${store.getState().profile.email}. ${describeSignOut(store.getState())}`,
      confirmLabel: 'Switch',
    });
  }

  async function redeemToken(token: string): Promise<void> {
    if (handledTokensRef.current.has(token)) return;
    handledTokensRef.current.add(token);
    showSnackbar('Checking your link…');
    try {
      await sessionManager.redeemMagicLink({ token }, confirmSwitch);
      const state = sessionManager.getAccount()?.store.getState();
      if (state) showSnackbar(`Signed in as ${state.profile.email}`);
      else hideSnackbar();
    } catch (error) {
      handledTokensRef.current.delete(token);
      if (!isExpectedError(error)) reportError(error);
      const retryAction = { label: 'Retry', onPress: () => void redeemToken(token) };
      showSnackbar(
        describeError(error),
        hasErrorCode(error, 'sign_in_link_expired') ? [] : [retryAction],
      );
    }
  }

  async function showInvites(): Promise<void> {
    const account = await sessionManager.waitForAccount();
    account?.store.setState({ pendingPrompt: 'invites' });
  }

  useIncomingLinks((url) => {
    const token = parseSignInAppUrl(url);
    if (token !== null) void redeemToken(token);
    else if (url === INVITES_APP_URL) void showInvites();
  });
}
