import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RouteParams } from './routes';

export const Stack = createNativeStackNavigator<RouteParams>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 goes back on a right swipe anywhere, which is also the gesture that completes a task.
  fullScreenGestureEnabled: false,
};

/** Not a native modal, which on iOS would cover Paper's dialogs and sheets. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
