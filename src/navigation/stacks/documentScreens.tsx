import DeletedDocumentsScreen from '../../screens/app/Documents/DeletedDocumentsScreen';
import DocumentScreen from '../../screens/app/Documents/DocumentScreen';
import PermissionsScreen from '../../screens/app/Documents/PermissionsScreen';
import SharedDocumentsScreen from '../../screens/app/Documents/SharedDocumentsScreen';
import UnmanagedDocumentsScreen from '../../screens/app/Documents/UnmanagedDocumentsScreen';
import {RootStack} from '../RootStack';

export const documentScreens = (
  <>
    <RootStack.Screen name="Document" component={DocumentScreen} />
    <RootStack.Screen name="DocumentPermissions" component={PermissionsScreen} />
    <RootStack.Screen name="SharedDocuments" component={SharedDocumentsScreen} />
    <RootStack.Screen name="DeletedDocuments" component={DeletedDocumentsScreen} />
    <RootStack.Screen name="UnmanagedDocuments" component={UnmanagedDocumentsScreen} />
  </>
);
