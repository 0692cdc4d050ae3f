import AdminScreen from '../../screens/app/Admin/AdminScreen';
import IpAllowListScreen from '../../screens/app/Admin/allowList/IpAllowListScreen';
import AuditLogScreen from '../../screens/app/Admin/audit/AuditLogScreen';
import AdminDevicesScreen from '../../screens/app/Admin/devices/AdminDevicesScreen';
import OrganisationSettingsScreen from '../../screens/app/Admin/organisation/OrganisationSettingsScreen';
import SsoSettingsScreen from '../../screens/app/Admin/sso/SsoSettingsScreen';
import UserImportScreen from '../../screens/app/Admin/userImport/UserImportScreen';
import AdminUserScreen from '../../screens/app/Admin/users/AdminUserScreen';
import AdminUsersScreen from '../../screens/app/Admin/users/AdminUsersScreen';
import DeletionRequestsScreen from '../../screens/app/Admin/users/DeletionRequestsScreen';
import UserEditorScreen from '../../screens/app/Admin/users/UserEditorScreen';
import {RootStack} from '../RootStack';

export const adminScreens = (
  <>
    <RootStack.Screen name="Admin" component={AdminScreen} />
    <RootStack.Screen name="AdminUsers" component={AdminUsersScreen} />
    <RootStack.Screen name="AdminUser" component={AdminUserScreen} />
    <RootStack.Screen name="UserEditor" component={UserEditorScreen} />
    <RootStack.Screen name="UserImport" component={UserImportScreen} />
    <RootStack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
    <RootStack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
    <RootStack.Screen name="IpAllowList" component={IpAllowListScreen} />
    <RootStack.Screen name="SsoSettings" component={SsoSettingsScreen} />
    <RootStack.Screen name="AdminDevices" component={AdminDevicesScreen} />
    <RootStack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);
