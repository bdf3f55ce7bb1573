import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { TabFocusContext } from '../hooks/useIsVisible';
import { useColors } from '../theme/ThemeContext';
import { FloatingTabBar } from './FloatingTabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const colors = useColors();
  return (
    <NavigationContainer>
      <Tab.Navigator
        backBehavior="none"
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.background },
        }}
      >
        {TABS.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <TabLayout>{children}</TabLayout>;
}

function TabLayout({ children }: PropsWithChildren) {
  return (
    <TabFocusContext value={useIsFocused()}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </TabFocusContext>
  );
}
