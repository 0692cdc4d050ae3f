import {createDrawerNavigator} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import type {DrawerParams} from '../types/navigation';
import DrawerMenu from './DrawerMenu';
import TabNavigator from './TabNavigator';

const Drawer = createDrawerNavigator<DrawerParams>();

export default function DrawerNavigator(): ReactElement {
  return (
    <Drawer.Navigator
      screenOptions={{headerShown: false, drawerType: 'front', drawerStyle: {width: 300}}}
      drawerContent={({navigation}) => <DrawerMenu onClose={navigation.closeDrawer} />}>
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
