import AuthenticatorScreen from '../../screens/app/Settings/Authenticator/AuthenticatorScreen';
import ChangePasswordScreen from '../../screens/app/Settings/ChangePasswordScreen';
import MyDevicesScreen from '../../screens/app/Settings/MyDevicesScreen';
import SettingsScreen from '../../screens/app/Settings/SettingsScreen';
import UnsentChangesScreen from '../../screens/app/UnsentChanges/UnsentChangesScreen';
import {RootStack} from '../RootStack';

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Authenticator" component={AuthenticatorScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="MyDevices" component={MyDevicesScreen} />
    <RootStack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
  </>
);
