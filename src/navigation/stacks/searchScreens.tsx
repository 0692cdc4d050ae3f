import SearchGroupScreen from '../../screens/app/Search/SearchGroupScreen';
import SearchScreen from '../../screens/app/Search/SearchScreen';
import {RootStack} from '../RootStack';

export const searchScreens = (
  <>
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="SearchGroup" component={SearchGroupScreen} />
  </>
);
