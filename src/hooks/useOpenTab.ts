import {useNavigation} from '@react-navigation/native';
import type {TabParams} from '../types/navigation';

/** Returns a function that shows a tab, and closes the screens above the tabs. */
export function useOpenTab(): (tabName: keyof TabParams) => void {
  const navigation = useNavigation();
  return tabName => navigation.navigate('Main', {screen: 'Tabs', params: {screen: tabName}}, {pop: true});
}
