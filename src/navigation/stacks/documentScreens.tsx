import DocumentScreen from '../../screens/app/Documents/DocumentScreen';
import {RootStack} from '../RootStack';

export const documentScreens = <RootStack.Screen name="Document" component={DocumentScreen} />;
