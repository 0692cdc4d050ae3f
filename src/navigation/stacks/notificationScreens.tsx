import NotificationsScreen from '../../screens/app/Notifications/NotificationsScreen';
import {RootStack} from '../RootStack';

export const notificationScreens = <RootStack.Screen name="Notifications" component={NotificationsScreen} />;
