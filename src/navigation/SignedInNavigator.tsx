import type {ReactElement} from 'react';
import SheetHost from '../components/sheets/SheetHost';
import {useCurrentUserSync} from '../hooks/queries/users';
import DrawerNavigator from './DrawerNavigator';
import {RootStack} from './RootStack';
import {documentScreens} from './stacks/documentScreens';
import {previewScreens} from './stacks/previewScreens';
import {workspaceScreens} from './stacks/workspaceScreens';
import ThemedNavigationContainer from './ThemedNavigationContainer';

export default function SignedInNavigator(): ReactElement {
  useCurrentUserSync();
  return (
    <ThemedNavigationContainer>
      <SheetHost>
        <RootStack.Navigator screenOptions={{headerShown: false}}>
          <RootStack.Screen name="Main" component={DrawerNavigator} />
          {documentScreens}
          {previewScreens}
          {workspaceScreens}
        </RootStack.Navigator>
      </SheetHost>
    </ThemedNavigationContainer>
  );
}
