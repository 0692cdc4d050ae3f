import {and, eq, or, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {containsText, isAnyId} from '../../../db/queries.ts';
import {users} from '../../../db/schema/accounts.ts';
import type {PrincipalType} from '../../../db/schema/documents.ts';
import type {PermissionLevel} from '../../../db/schema/workspaces.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../../http/pagination.ts';
import {getFiledDocument} from '../queries.ts';
import {selectGrantCoverage} from '../readers.ts';
import type {DocumentCapabilities} from '../schemas.ts';
import {selectPrincipalName} from './principals.ts';
import type {EffectiveAccess, ReaderQuery} from './schemas.ts';

/** Lists the active users who can read the document, by name, for a caller who has `capability`. */
export async function listEffectiveAccess(
  context: RequestContext,
  documentId: string,
  capability: keyof DocumentCapabilities,
  {query, cursor, limit}: ReaderQuery,
): Promise<Page<EffectiveAccess>> {
  await getFiledDocument(context, documentId, capability);
  const highestGrants = sql`(
    select distinct on (user_id) * from ${selectGrantCoverage(documentId)} coverage
    order by user_id, level desc, principal_type, principal_id) highest`;
  const principalType = sql<PrincipalType>`highest.principal_type`;
  const principalId = sql<string>`highest.principal_id`;
  const rows = await context.db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      level: sql<PermissionLevel>`highest.level`,
      principalType,
      principalId,
      principalName: selectPrincipalName(principalType, principalId),
    })
    .from(users)
    .innerJoin(highestGrants, eq(users.id, sql`highest.user_id`))
    .where(
      and(
        eq(users.active, true),
        query ? or(containsText(users.name, query), containsText(users.email, query)) : undefined,
        isAfterSortKey([users.name, users.id], 'asc', decodeCursor(nameCursorSchema, cursor)),
      ),
    )
    .orderBy(users.name, users.id)
    .limit(limit + 1);
  return toPage(rows, limit, row => [row.name, row.id]);
}

/** Returns those of `userIds` who are active and have at least `minimumLevel` on the document. */
export async function filterReaderIds(
  {db}: RequestContext,
  documentId: string,
  userIds: string[],
  minimumLevel: PermissionLevel = 'view',
): Promise<string[]> {
  if (userIds.length === 0) {
    return [];
  }
  const hasLevel = sql`${users.id} in (select user_id from ${selectGrantCoverage(documentId)} coverage where level >= ${minimumLevel})`;
  const rows = await db
    .select({id: users.id})
    .from(users)
    .where(and(isAnyId(users.id, userIds), eq(users.active, true), hasLevel));
  return rows.map(row => row.id);
}
