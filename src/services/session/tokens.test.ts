import {createStandInSecureStore} from '../../../dev/standIns/storage';
import {createTestTeam, sendControlRequest} from '../../../test/backend';
import {BACKEND_PORT} from '../../../test/ports';
import {configureApiClient} from '../../api/client';
import {signOut} from '../../api/generated';
import {createTokenStore} from './tokens';

configureApiClient({serverUrl: `http://127.0.0.1:${BACKEND_PORT}`});

const createTokens = user => sendControlRequest('/sessions', {userId: user.id});

async function createStoreWithTokens(tokens) {
  const tokenStore = createTokenStore(createStandInSecureStore(new Map()));
  await tokenStore.saveTokens(tokens);
  return tokenStore;
}

test("a request of the previous user is not repeated with the next user's token", async () => {
  const {member, manager} = await createTestTeam();
  const previousTokens = await createTokens(member);
  const tokenStore = await createStoreWithTokens(await createTokens(manager));

  await expect(tokenStore.refreshAccessToken(previousTokens.accessToken)).rejects.toMatchObject({code: 'cancelled'});
});

test('a refused refresh of the previous session does not fail the new one', async () => {
  const {member} = await createTestTeam();
  const [previousTokens, newTokens] = [await createTokens(member), await createTokens(member)];
  await signOut({refreshToken: previousTokens.refreshToken});
  const tokenStore = await createStoreWithTokens(previousTokens);

  const pendingRefresh = tokenStore.refreshAccessToken(previousTokens.accessToken);
  await tokenStore.saveTokens(newTokens);

  expect(await pendingRefresh).toBe(newTokens.accessToken);
});
