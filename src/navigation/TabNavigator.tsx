import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import ChatScreen from '../screens/app/Chat/ChatScreen';
import DashboardsScreen from '../screens/app/Dashboards/DashboardsScreen';
import DocumentsScreen from '../screens/app/Documents/DocumentsScreen';
import HomeScreen from '../screens/app/Home/HomeScreen';
import type {TabParams} from '../types/navigation';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export default function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={tabBarProps => <TabBar {...tabBarProps} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Dashboards" component={DashboardsScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="Chat" component={ChatScreen} />
    </Tab.Navigator>
  );
}
