import { FORM_OPTIONS, Stack } from './Stack';
import { EmailCodeScreen } from '../screens/auth/EmailCodeScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { EmailFormScreen } from '../screens/settings/EmailFormScreen';
import { NameFormScreen } from '../screens/settings/NameFormScreen';
import { PasswordFormScreen } from '../screens/settings/PasswordFormScreen';
import { PlanScreen } from '../screens/settings/PlanScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';

/** These need no open home, so the Home Picker reaches them too. */
export const ACCOUNT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="NameForm" component={NameFormScreen} />
      <Stack.Screen name="EmailForm" component={EmailFormScreen} />
      <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
    </Stack.Group>
  </Stack.Group>
);
