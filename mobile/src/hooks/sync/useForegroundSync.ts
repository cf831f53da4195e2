import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../core/contexts';

/** Pulls every home when the app returns to the foreground, and stops polling in the background. */
export function useForegroundSync(): void {
  const { editor, syncLoop } = useAccount();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') editor.closeUndoWindows();
      if (status !== 'inactive') syncLoop.setForeground(status === 'active');
    });
    return () => subscription.remove();
  }, [editor, syncLoop]);
}
