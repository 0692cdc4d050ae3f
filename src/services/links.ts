import {Linking} from 'react-native';
import {useLinkStore} from '../stores/useLinkStore';
import type {LocalNotifications, Unsubscribe} from '../types/nativeServices';
import {parseLink} from '../utils/links';

function receiveUrl(url: string | null | undefined): void {
  const link = parseLink(url ?? '');
  if (link) {
    useLinkStore.setState({pendingLink: link});
  }
}

/** Collects deep links and notification presses, including the one that launched the app, with or without a session. */
export function subscribeToLinks(localNotifications: LocalNotifications): Unsubscribe {
  const urlSubscription = Linking.addEventListener('url', ({url}) => receiveUrl(url));
  const unsubscribeFromPresses = localNotifications.onPress(receiveUrl);
  void Linking.getInitialURL().then(receiveUrl);
  void localNotifications.getInitialUrl().then(receiveUrl);
  return () => {
    urlSubscription.remove();
    unsubscribeFromPresses();
    useLinkStore.setState({pendingLink: null});
  };
}
