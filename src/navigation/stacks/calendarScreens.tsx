import CalendarScreen from '../../screens/app/Calendar/CalendarScreen';
import EditEventScreen from '../../screens/app/Calendar/editor/EditEventScreen';
import NewEventScreen from '../../screens/app/Calendar/editor/NewEventScreen';
import EventScreen from '../../screens/app/Calendar/EventScreen';
import {RootStack} from '../RootStack';

export const calendarScreens = (
  <>
    <RootStack.Screen name="Calendar" component={CalendarScreen} />
    <RootStack.Screen name="Event" component={EventScreen} />
    <RootStack.Screen name="NewEvent" component={NewEventScreen} />
    <RootStack.Screen name="EditEvent" component={EditEventScreen} />
  </>
);
