import { useEffect } from 'react';

import { useAccount, useAccountState } from '../hooks/core/contexts';
import { useAppNavigation } from '../hooks/core/useAppNavigation';

/** Opens the screen that an emailed link or code leads to. */
export function AccountPromptHandler(): null {
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const prompt = useAccountState((state) => state.pendingPrompt);

  useEffect(() => {
    if (prompt === null) return;
    store.setState({ pendingPrompt: null });
    if (prompt === 'invites') navigation.navigate('HomePicker');
    else {
      navigation.navigate('PasswordForm', {
        mode: prompt === 'passwordRemoved' ? 'replaceRemoved' : 'reset',
      });
    }
  }, [navigation, prompt, store]);

  return null;
}
