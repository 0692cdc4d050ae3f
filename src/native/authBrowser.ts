import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import type {AuthBrowser} from '../types/nativeServices';

export const authBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl, redirectUrl) {
    const result = await InAppBrowser.openAuth(authorizationUrl, redirectUrl, {
      // iOS: the provider's cookie would otherwise sign the previous user in again after a sign-out.
      ephemeralWebSession: true,
      // Android: the tab would otherwise close when the user leaves it for an authenticator app.
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
