import ChannelDetailsScreen from '../../screens/app/Chat/ChannelDetailsScreen';
import NewChannelScreen from '../../screens/app/Chat/NewChannelScreen';
import ThreadScreen from '../../screens/app/Chat/ThreadScreen';
import {RootStack} from '../RootStack';

export const chatScreens = (
  <>
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen name="ChannelDetails" component={ChannelDetailsScreen} />
    <RootStack.Screen name="NewChannel" component={NewChannelScreen} />
  </>
);
