import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Learn" getComponent={() => require('@screens/LearnScreen').LearnScreen} />
      <Tab.Screen name="Patterns" getComponent={() => require('@screens/PatternsScreen').PatternsScreen} />
      <Tab.Screen name="Projects" getComponent={() => require('@screens/ProjectsScreen').ProjectsScreen} />
      <Tab.Screen name="Settings" getComponent={() => require('@screens/SettingsScreen').SettingsScreen} />
    </Tab.Navigator>
  );
}
