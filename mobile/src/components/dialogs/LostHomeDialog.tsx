import type { ReactElement } from 'react';

import { IconDialog } from './IconDialog';
import { useAccount, useAccountState } from '../../hooks/core/contexts';
import { FilledButton } from '../buttons/FilledButton';

/** Explains why a home has left the phone. */
export function LostHomeDialog(): ReactElement | null {
  const { store } = useAccount();
  const homeName = useAccountState((state) => state.lostHomeNames[0]);
  if (homeName === undefined) return null;

  function dismissDialog(): void {
    store.setState(({ lostHomeNames }) => ({ lostHomeNames: lostHomeNames.slice(1) }));
  }

  return (
    <IconDialog
      icon="home-off-outline"
      tone="warning"
      title={`You no longer have access to ${homeName}`}
      message="It was deleted, or you are no longer a member. Its records have been removed from this phone."
      onDismiss={dismissDialog}
    >
      <FilledButton label="OK" onPress={dismissDialog} />
    </IconDialog>
  );
}
