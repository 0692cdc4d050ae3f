import type {ReactElement} from 'react';
import SheetHost from '../components/sheets/SheetHost';
import {useCurrentUserSync} from '../hooks/queries/users';
import {useCurrentUser} from '../hooks/useCurrentUser';
import DrawerNavigator from './DrawerNavigator';
import {RootStack} from './RootStack';
import {documentScreens} from './stacks/documentScreens';
import {previewScreens} from './stacks/previewScreens';
import {adminScreens} from './stacks/adminScreens';
import {approvalScreens} from './stacks/approvalScreens';
import {calendarScreens} from './stacks/calendarScreens';
import {chatScreens} from './stacks/chatScreens';
import {dashboardScreens} from './stacks/dashboardScreens';
import {notificationScreens} from './stacks/notificationScreens';
import {searchScreens} from './stacks/searchScreens';
import {settingsScreens} from './stacks/settingsScreens';
import {taskScreens} from './stacks/taskScreens';
import {workspaceScreens} from './stacks/workspaceScreens';
import ThemedNavigationContainer from './ThemedNavigationContainer';
import {usePendingLink} from './usePendingLink';

function MainScreen(): ReactElement {
  usePendingLink();
  return <DrawerNavigator />;
}

export default function SignedInNavigator(): ReactElement {
  useCurrentUserSync();
  const {canAdminister} = useCurrentUser().capabilities;
  return (
    <ThemedNavigationContainer>
      <SheetHost>
        <RootStack.Navigator screenOptions={{headerShown: false}}>
          <RootStack.Screen name="Main" component={MainScreen} />
          {documentScreens}
          {previewScreens}
          {canAdminister && adminScreens}
          {approvalScreens}
          {calendarScreens}
          {chatScreens}
          {dashboardScreens}
          {notificationScreens}
          {searchScreens}
          {settingsScreens}
          {taskScreens}
          {workspaceScreens}
        </RootStack.Navigator>
      </SheetHost>
    </ThemedNavigationContainer>
  );
}
