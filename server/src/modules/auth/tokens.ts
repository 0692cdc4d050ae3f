import {webcrypto} from 'node:crypto';
import {jwtVerify, SignJWT} from 'jose';
import {createBoundedCache} from '../../boundedCache.ts';
import type {Dependencies} from '../../context.ts';
import type {Role} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {TokenPair} from './schemas.ts';

const ACCESS_TOKEN_LIFETIME_MS = 10 * 60_000;
const MAX_CACHED_TOKEN_COUNT = 20_000;

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

interface AccessClaims {
  sessionId: string;
  /** The expiry, in seconds since the epoch. */
  exp: number;
}

interface RefreshClaims {
  sessionId: string;
  generation: number;
}

const signingKeys = new WeakMap<Buffer, Promise<webcrypto.CryptoKey>>();
const verifiedAccessTokens = createBoundedCache<{secret: Buffer; claims: AccessClaims}>(MAX_CACHED_TOKEN_COUNT);

/** Importing the key costs more than verifying a token, so it happens once per secret. */
function getSigningKey(secret: Buffer): Promise<webcrypto.CryptoKey> {
  const key =
    signingKeys.get(secret) ??
    webcrypto.subtle.importKey('raw', secret, {name: 'HMAC', hash: 'SHA-256'}, false, ['sign', 'verify']);
  signingKeys.set(secret, key);
  return key;
}

export async function signTokens(
  {config, clock}: TokenDependencies,
  user: {id: string; role: Role},
  {sessionId, generation}: RefreshClaims,
): Promise<TokenPair> {
  const key = await getSigningKey(config.JWT_SECRET);
  const accessToken = await new SignJWT({sessionId, role: user.role})
    .setProtectedHeader({alg: 'HS256'})
    .setAudience('access')
    .setSubject(user.id)
    .setIssuedAt(clock.now())
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(key);
  // The session row decides how long a refresh token is valid.
  const refreshToken = await new SignJWT({sessionId, generation})
    .setProtectedHeader({alg: 'HS256'})
    .setAudience('refresh')
    .sign(key);
  return {accessToken, refreshToken};
}

async function verifyToken<Claims>(
  {config, clock}: TokenDependencies,
  token: string,
  audience: string,
): Promise<Claims> {
  const key = await getSigningKey(config.JWT_SECRET);
  try {
    const {payload} = await jwtVerify<Claims>(token, key, {algorithms: ['HS256'], audience, currentDate: clock.now()});
    return payload;
  } catch {
    throw new ApiError('unauthenticated', `${audience} token is missing, invalid or expired`);
  }
}

/** A token's signature is checked once and its expiry on every call. The session's state is never cached. */
export async function verifyAccessToken(dependencies: TokenDependencies, token: string): Promise<AccessClaims> {
  const secret = dependencies.config.JWT_SECRET;
  const cachedEntry = verifiedAccessTokens.get(token);
  if (cachedEntry?.secret === secret && dependencies.clock.now().getTime() < cachedEntry.claims.exp * 1000) {
    return cachedEntry.claims;
  }
  const claims = await verifyToken<AccessClaims>(dependencies, token, 'access');
  verifiedAccessTokens.set(token, {secret, claims});
  return claims;
}

export function verifyRefreshToken(dependencies: TokenDependencies, token: string): Promise<RefreshClaims> {
  return verifyToken(dependencies, token, 'refresh');
}
