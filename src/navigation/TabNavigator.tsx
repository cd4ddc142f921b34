import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { getScreenComponent } from './screenRegistry';
import { TabBar } from './TabBar';
import { getTabNames } from '../config/tabs';
import { useIsTablet } from '../hooks/layout';
import { useScope } from '../hooks/scope';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { school, role } = useScope();
  const isTablet = useIsTablet();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {getTabNames(school.kind, role).map(name => (
        <Tabs.Screen key={name} name={name} component={getScreenComponent(name)} />
      ))}
    </Tabs.Navigator>
  );
}
