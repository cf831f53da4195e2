import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HOME_BROWSE_SCREENS } from './homeScreens';
import type { RouteParams, TabParams } from './routes';
import { renderScreenLayout } from './ScreenStoreProvider';
import { Stack, STACK_OPTIONS } from './Stack';
import { TabPreloader } from './TabPreloader';
import { Icon } from '../components/ui/Icon';
import { DocumentListScreen } from '../screens/documents/DocumentListScreen';
import { HomeDashboardScreen } from '../screens/homes/HomeDashboardScreen';
import { ItemListScreen } from '../screens/items/ItemListScreen';
import { MoreMenuScreen } from '../screens/settings/MoreMenuScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import type { IconName } from '../styles/appearance';
import { useAppTheme } from '../styles/themedStyles';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 60;

function createTabStack(rootName: keyof RouteParams, RootScreen: ComponentType): ComponentType {
  /** A preloaded tab mounts in a deferred render, which yields to input. */
  function TabRoot(): ReactElement | null {
    const isFocused = useIsFocused();
    const isMounted = useDeferredValue(true, isFocused);
    return isFocused || isMounted ? <RootScreen /> : null;
  }

  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name={rootName} component={TabRoot} />
        {HOME_BROWSE_SCREENS}
      </Stack.Navigator>
    );
  };
}

const DashboardStack = createTabStack('Dashboard', HomeDashboardScreen);
const ItemsStack = createTabStack('ItemList', ItemListScreen);
const TasksStack = createTabStack('TaskList', TaskListScreen);
const DocumentsStack = createTabStack('DocumentList', DocumentListScreen);
const MoreStack = createTabStack('More', MoreMenuScreen);

function buildTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={26} color={color} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      layout={(props) => <TabPreloader {...props} />}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarInactiveTintColor: tones.muted.text,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="DashboardTab"
        component={DashboardStack}
        options={buildTabOptions('Dashboard', 'home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="ItemsTab"
        component={ItemsStack}
        options={buildTabOptions('Items', 'archive', 'archive-outline')}
      />
      <Tab.Screen
        name="TasksTab"
        component={TasksStack}
        options={buildTabOptions('Tasks', 'check-circle', 'check-circle-outline')}
      />
      <Tab.Screen
        name="DocumentsTab"
        component={DocumentsStack}
        options={buildTabOptions('Docs', 'file-document', 'file-document-outline')}
      />
      <Tab.Screen
        name="MoreTab"
        component={MoreStack}
        options={buildTabOptions(
          'More',
          'dots-horizontal-circle',
          'dots-horizontal-circle-outline',
        )}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2, paddingHorizontal: 4 },
  // "Dashboard" needs the tab's padding too on a 320 dp screen.
  label: { fontSize: 12, lineHeight: 16, minWidth: 68 },
});
