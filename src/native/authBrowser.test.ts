import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {authBrowser} from './authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({InAppBrowser: {openAuth: jest.fn()}}));

const callbackUrl = 'portico://auth/callback?authorizationCode=1';

test.each([
  [{type: 'success', url: callbackUrl}, callbackUrl],
  [{type: 'cancel'}, null],
  [{type: 'dismiss'}, null],
])('translates the result %j to %s', async (result, expected) => {
  InAppBrowser.openAuth.mockResolvedValue(result);

  expect(await authBrowser.openAuthSession('https://idp.example', 'portico://auth/callback')).toBe(expected);
});
