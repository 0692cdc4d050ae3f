import {Linking} from 'react-native';
import {useNativeServices} from '../../hooks/useAppServices';

/** Returns a function that passes a URL to the system, and shows a toast when no app accepts it. */
export function useOpenUrl(): (url: string) => void {
  const {toast} = useNativeServices();
  return url => void Linking.openURL(url).catch(() => toast.showMessage('This link could not be opened.'));
}
