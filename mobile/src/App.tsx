import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryBoundary } from './components/layout/RecoveryBoundary';
import { type AppRuntime, RuntimeContext } from './hooks/core/contexts';
import { TodayContext, useLocalDate } from './hooks/core/useToday';
import { SessionNavigator } from './navigation/SessionNavigator';
import type { AppServices } from './services/appServices';
import { ReminderScheduler } from './services/reminders/ReminderScheduler';
import { SessionManager } from './services/session/SessionManager';
import { createDestinationStore } from './stores/destinationStore';
import { createFeedbackStore } from './stores/feedbackStore';
import { DARK_THEME, LIGHT_THEME } from './styles/theme';

interface AppProps {
  services: AppServices;
}

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

function createRuntime(services: AppServices): AppRuntime {
  return {
    services,
    sessionManager: new SessionManager(services),
    feedbackStore: createFeedbackStore(),
    destinationStore: createDestinationStore(),
    reminderScheduler: new ReminderScheduler(services),
  };
}

export function App({ services }: AppProps): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const today = useLocalDate();

  useEffect(() => {
    void runtime.sessionManager.restoreSession();
    return () => void runtime.sessionManager.suspendSession();
  }, [runtime]);

  function handleRenderError(error: unknown): void {
    services.reportError(error);
    services.hideSplashScreen();
  }

  // The splash screen covers the wait. After a font error the system font is used.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <TodayContext value={today}>
              <PaperProvider theme={theme}>
                <StatusBar style="auto" />
                <RecoveryBoundary onError={handleRenderError}>
                  <SessionNavigator />
                </RecoveryBoundary>
              </PaperProvider>
            </TodayContext>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
