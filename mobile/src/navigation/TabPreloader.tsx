import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

interface TabPreloaderProps {
  state: TabNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Mounts the unvisited tabs, one per idle period, so that a first visit is as fast as a later one. */
export function TabPreloader({ state, navigation, children }: TabPreloaderProps): ReactNode {
  const [mountedNames, setMountedNames] = useState<string[]>([]);
  const focusedName = state.routeNames[state.index];
  if (focusedName && !mountedNames.includes(focusedName)) {
    setMountedNames([...mountedNames, focusedName]);
  }
  const nextName = state.routeNames.find((name) => !mountedNames.includes(name));

  useEffect(() => {
    if (nextName === undefined) return;
    const callbackId = requestIdleCallback(() => {
      navigation.dispatch(CommonActions.preload(nextName));
      setMountedNames((names) => [...names, nextName]);
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation, nextName]);

  return children;
}
