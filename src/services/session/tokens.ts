import {jwtDecode} from 'jwt-decode';
import {ApiError} from '../../api/ApiError';
import {refreshSession, type TokenPair} from '../../api/generated';
import type {SecureStore} from '../../types/nativeServices';

const KEYCHAIN_KEY = 'tokens';
const EXPIRY_MARGIN_MS = 30_000;

export interface StoredTokens extends TokenPair {
  /** By the device's clock, in epoch milliseconds. */
  receivedAt: number;
}

export interface TokenStore {
  loadTokens(): Promise<StoredTokens | undefined>;
  getTokens(): StoredTokens | undefined;
  saveTokens(tokenPair: TokenPair): Promise<void>;
  removeTokens(): Promise<void>;
  getAccessToken(): Promise<string>;
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** Compares the token's age with its lifetime, so that a wrong device clock does not matter. */
function isAccessTokenExpiring({accessToken, receivedAt}: StoredTokens): boolean {
  const {iat = 0, exp = 0} = jwtDecode(accessToken);
  return Date.now() - receivedAt > (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
}

export function createTokenStore(secureStore: SecureStore): TokenStore {
  let tokens: StoredTokens | undefined;
  let pendingRefresh: Promise<void> | undefined;

  function requireTokens(): StoredTokens {
    if (!tokens) {
      throw new ApiError('cancelled', 'no user is signed in');
    }
    return tokens;
  }

  // Android prompts on every write to a gated item, so the tokens are stored ungated.
  async function saveTokens({accessToken, refreshToken}: TokenPair): Promise<void> {
    tokens = {accessToken, refreshToken, receivedAt: Date.now()};
    await secureStore.setItem(KEYCHAIN_KEY, JSON.stringify(tokens));
  }

  async function rotateTokens(): Promise<void> {
    const previousTokens = requireTokens();
    const [outcome] = await Promise.allSettled([refreshSession({refreshToken: previousTokens.refreshToken})]);
    // The user may have signed out or signed in again meanwhile.
    if (tokens !== previousTokens) {
      return;
    }
    if (outcome.status === 'rejected') {
      throw outcome.reason;
    }
    await saveTokens(outcome.value);
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    if (requireTokens().accessToken === rejectedToken) {
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    const {accessToken} = requireTokens();
    if (jwtDecode(accessToken).sub !== jwtDecode(rejectedToken).sub) {
      throw new ApiError('cancelled', 'request belongs to the previous user');
    }
    return accessToken;
  }

  return {
    saveTokens,
    refreshAccessToken,
    getTokens: () => tokens,
    async loadTokens() {
      const json = await secureStore.getItem(KEYCHAIN_KEY);
      tokens = json ? JSON.parse(json) : undefined;
      return tokens;
    },
    async removeTokens() {
      tokens = undefined;
      await secureStore.removeItem(KEYCHAIN_KEY);
    },
    async getAccessToken() {
      const currentTokens = requireTokens();
      return isAccessTokenExpiring(currentTokens)
        ? refreshAccessToken(currentTokens.accessToken)
        : currentTokens.accessToken;
    },
  };
}
