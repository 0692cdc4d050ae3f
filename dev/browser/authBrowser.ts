import type {AuthBrowser} from '../../src/types/nativeServices';
import {openDialog} from './dialog';

/** Works with the development identity providers only, which post the final redirect to their parent frame. */
export const browserAuthBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl, redirectUrl) {
    // The browser accepts a frame's cookies only on the preview's own host name, `localhost` or `127.0.0.1`.
    const src = authorizationUrl.replace('//localhost:', `//${location.hostname}:`);
    const frame = Object.assign(document.createElement('iframe'), {src, title: 'Sign-in page'});
    const {element, returnValue} = openDialog('Simulated system browser', {closed: 'Close browser'});
    element.append(frame);

    function handleMessage({source, data}: MessageEvent): void {
      if (source === frame.contentWindow) {
        element.close(data.callbackUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    const callbackUrl = await returnValue;
    window.removeEventListener('message', handleMessage);
    return callbackUrl.startsWith(redirectUrl) ? callbackUrl : null;
  },
};
