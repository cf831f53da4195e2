import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ConfirmationHost } from '../components/dialogs/ConfirmationHost';
import { ModalHost } from '../components/dialogs/ModalPortal';
import { OdometerPromptHost } from '../components/odometer/OdometerPromptHost';
import { buildNavigationTheme } from '../styles/theme';
import { useAppTheme } from '../styles/themedStyles';

/** A navigation tree with a portal host of its own, so its sheets and dialogs unmount with it. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ModalHost>
        <OdometerPromptHost>{children}</OdometerPromptHost>
        <ConfirmationHost />
      </ModalHost>
    </NavigationContainer>
  );
}
