import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import IconButton from '../primitives/IconButton';
import NotificationBell from './NotificationBell';
import ScreenLayout, {type ScreenLayoutProps} from './ScreenLayout';

/** The layout of a tab's root screen, whose header opens the drawer, the search and the notifications. */
export default function TabScreenLayout(
  layoutProps: Omit<ScreenLayoutProps, 'leadingButton' | 'actions'>,
): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      {...layoutProps}
      actions={
        <>
          <IconButton
            icon="magnify"
            label="Open search"
            color="on-brand"
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
        </>
      }
      leadingButton={
        <IconButton
          icon="menu"
          label="Open menu"
          color="on-brand"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
    />
  );
}
