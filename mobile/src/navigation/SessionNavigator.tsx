import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { AccountNavigator } from './AccountNavigator';
import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './Stack';
import { RecoveryScreen } from '../components/layout/RecoveryScreen';
import { useIncomingMailLinks } from '../hooks/auth/useIncomingMailLinks';
import { AccountContext, useServices, useSessionManager } from '../hooks/core/contexts';
import { useIncomingItemLinks } from '../hooks/labels/useIncomingItemLinks';
import { useReminderLifecycle } from '../hooks/reminders/useReminderLifecycle';
import { EmailCodeScreen } from '../screens/auth/EmailCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';

/** Shows the sign-in screens or the signed-in account's. */
export function SessionNavigator(): ReactElement | null {
  const { hideSplashScreen } = useServices();
  const sessionManager = useSessionManager();
  const session = useStore(sessionManager.store);
  useIncomingItemLinks();
  useIncomingMailLinks();
  useReminderLifecycle();

  useEffect(() => {
    if (session.status !== 'loading') hideSplashScreen();
  }, [hideSplashScreen, session.status]);

  switch (session.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return <RecoveryScreen onRetry={() => void sessionManager.restoreSession()} />;
    case 'signedOut':
      return (
        <NavigationRoot>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
          </Stack.Navigator>
        </NavigationRoot>
      );
    case 'signedIn':
      return (
        <AccountContext value={session.account}>
          <AccountNavigator />
        </AccountContext>
      );
  }
}
