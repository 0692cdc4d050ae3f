import {createHash, randomBytes} from 'node:crypto';
import {and, desc, eq, isNull} from 'drizzle-orm';
import type {PublicContext, RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations} from '../../db/schema/accounts.ts';
import {apiKeys} from '../../db/schema/metrics.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {
  decodeCursor,
  instantCursorSchema,
  isAfterSortKey,
  toPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {consumeRateLimit} from '../../http/rateLimit.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertIpAllowed} from '../auth/allowList.ts';
import type {ApiKey, CreatedApiKey} from './schemas.ts';

const SECRET_PREFIX = 'portico_';
const SECRET_SIZE_BYTES = 24;
const SECRET_SUFFIX_LENGTH = 4;

export interface ApiKeyContext extends PublicContext {
  organisation: RequestContext['organisation'];
  apiKeyId: string;
}

/** The secret is random and long, so a fast hash without a salt is enough. */
function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function isApiKeySecret(bearerToken: string): boolean {
  return bearerToken.startsWith(SECRET_PREFIX);
}

export async function authenticateApiKey(context: PublicContext, secret: string): Promise<ApiKeyContext> {
  const [identity] = await context.db
    .select({apiKeyId: apiKeys.id, organisation: organisations})
    .from(apiKeys)
    .innerJoin(organisations, eq(organisations.id, apiKeys.orgId))
    .where(and(eq(apiKeys.secretHash, hashSecret(secret)), isNull(apiKeys.revokedAt)));
  if (!identity) {
    throw new ApiError('unauthenticated', 'API key is unknown or revoked');
  }
  assertIpAllowed(identity.organisation, context.ip);
  await consumeRateLimit(context.requestLimiter, identity.apiKeyId);
  return {...context, ...identity};
}

export async function listApiKeys({db, user}: RequestContext, {cursor, limit}: PageQuery): Promise<Page<ApiKey>> {
  const sortKey = decodeCursor(instantCursorSchema, cursor);
  const rows = await db
    .select()
    .from(apiKeys)
    .where(and(eq(apiKeys.orgId, user.orgId), isAfterSortKey([apiKeys.createdAt, apiKeys.id], 'desc', sortKey)))
    .orderBy(desc(apiKeys.createdAt), desc(apiKeys.id))
    .limit(limit + 1);
  return toPage(rows, limit, row => [row.createdAt, row.id]);
}

export function createApiKey(context: RequestContext, name: string): Promise<CreatedApiKey> {
  const secret = SECRET_PREFIX + randomBytes(SECRET_SIZE_BYTES).toString('hex');
  const newApiKey = {
    orgId: context.user.orgId,
    name,
    secretHash: hashSecret(secret),
    secretSuffix: secret.slice(-SECRET_SUFFIX_LENGTH),
    createdAt: context.clock.now(),
  };
  return runTransaction(context, async transaction => {
    const apiKey = getFirstRow(await transaction.db.insert(apiKeys).values(newApiKey).returning());
    await recordAuditEntry(transaction, {action: 'creation', targetType: 'api_key', targetId: apiKey.id});
    return {...apiKey, secret};
  });
}

export function revokeApiKey(context: RequestContext, apiKeyId: string): Promise<ApiKey> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    const isRequestedKey = and(eq(apiKeys.id, apiKeyId), eq(apiKeys.orgId, user.orgId));
    const [apiKey] = await db.select().from(apiKeys).where(isRequestedKey).for('update');
    if (!apiKey) {
      throw createNotFoundError('API key', apiKeyId);
    }
    if (apiKey.revokedAt) {
      return apiKey;
    }
    await recordAuditEntry(transaction, {action: 'revocation', targetType: 'api_key', targetId: apiKeyId});
    return getFirstRow(await db.update(apiKeys).set({revokedAt: clock.now()}).where(isRequestedKey).returning());
  });
}
