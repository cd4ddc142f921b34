import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getScreenComponent } from './screenRegistry';
import { TabBar } from './TabBar';
import { getTabNames } from '../config/tabs';
import { useIsTablet } from '../hooks/layout';
import { useScope } from '../hooks/scope';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { school, role } = useScope();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
        // On a phone the tab bar covers the bottom safe area.
        sceneStyle: { paddingBottom: isTablet ? bottom : 0 },
      }}
    >
      {getTabNames(school.kind, role).map(name => (
        <Tabs.Screen key={name} name={name} component={getScreenComponent(name)} />
      ))}
    </Tabs.Navigator>
  );
}
