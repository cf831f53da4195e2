import { useEffect } from 'react';

import { useAccount, useDestinationStore } from '../../hooks/core/contexts';
import type { RouteProps } from '../../navigation/routes';

/**
 * Opens a destination in another home. Switching homes unmounts every screen, so the stack is first
 * reset to this route, which lets a form with unsaved changes ask before they are discarded.
 */
export function HomeSwitchScreen({ route }: RouteProps<'HomeSwitch'>): null {
  const account = useAccount();
  const destinationStore = useDestinationStore();
  const { destination } = route.params;

  useEffect(() => {
    account.openHome(destination.homeId);
    destinationStore.setState({ destination });
  }, [account, destination, destinationStore]);

  return null;
}
