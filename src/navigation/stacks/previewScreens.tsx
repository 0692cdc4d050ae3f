import OfflineDocumentsScreen from '../../screens/app/Preview/OfflineDocumentsScreen';
import PreviewScreen from '../../screens/app/Preview/PreviewScreen';
import {RootStack} from '../RootStack';

export const previewScreens = (
  <>
    <RootStack.Screen name="Preview" component={PreviewScreen} />
    <RootStack.Screen name="OfflineDocuments" component={OfflineDocumentsScreen} />
  </>
);
