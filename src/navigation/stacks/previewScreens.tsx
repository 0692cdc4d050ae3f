import PreviewScreen from '../../screens/app/Preview/PreviewScreen';
import {RootStack} from '../RootStack';

export const previewScreens = <RootStack.Screen name="Preview" component={PreviewScreen} />;
