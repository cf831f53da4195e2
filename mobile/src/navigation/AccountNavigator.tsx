import type { ReactElement } from 'react';

import { AccountPromptHandler } from './AccountPromptHandler';
import { ACCOUNT_SCREENS } from './accountScreens';
import { DestinationHandler } from './DestinationHandler';
import { HOME_BROWSE_SCREENS, HOME_FORM_SCREENS } from './homeScreens';
import { NavigationRoot } from './NavigationRoot';
import { renderScreenLayout } from './ScreenStoreProvider';
import { FORM_OPTIONS, Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';
import { LostHomeDialog } from '../components/dialogs/LostHomeDialog';
import { UnreadableChangesDialog } from '../components/dialogs/UnreadableChangesDialog';
import { useProfileRefresh } from '../hooks/auth/useProfile';
import { useAccountState } from '../hooks/core/contexts';
import { useSearchIndexing } from '../hooks/search/useSearchIndexing';
import { useForegroundSync } from '../hooks/sync/useForegroundSync';
import { CarFormScreen } from '../screens/homes/CarFormScreen';
import { HomePickerScreen } from '../screens/homes/HomePickerScreen';
import { HomeSwitchScreen } from '../screens/homes/HomeSwitchScreen';
import { PropertyFormScreen } from '../screens/homes/PropertyFormScreen';
import { ItemLinkScreen } from '../screens/labels/ItemLinkScreen';
import { DueListScreen } from '../screens/reminders/DueListScreen';
import { NotSyncedScreen } from '../screens/sync/NotSyncedScreen';

/** Starts at the open home's Dashboard, or else at the Home Picker. Switching homes resets it. */
export function AccountNavigator(): ReactElement {
  const homeId = useAccountState(({ homes, openHomeId }) => homes.get(openHomeId ?? '')?.home.id);
  useForegroundSync();
  useProfileRefresh();
  useSearchIndexing();

  return (
    <NavigationRoot key={homeId}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        {homeId !== undefined && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {HOME_BROWSE_SCREENS}
            {HOME_FORM_SCREENS}
          </>
        )}
        <Stack.Screen name="HomePicker" component={HomePickerScreen} />
        <Stack.Screen name="NotSynced" component={NotSyncedScreen} />
        <Stack.Screen name="DueList" component={DueListScreen} />
        <Stack.Screen name="ItemLink" component={ItemLinkScreen} />
        <Stack.Screen
          name="HomeSwitch"
          component={HomeSwitchScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
          <Stack.Screen name="CarForm" component={CarFormScreen} />
        </Stack.Group>
        {ACCOUNT_SCREENS}
      </Stack.Navigator>
      <LostHomeDialog />
      <UnreadableChangesDialog />
      <AccountPromptHandler />
      <DestinationHandler homeId={homeId} />
    </NavigationRoot>
  );
}
