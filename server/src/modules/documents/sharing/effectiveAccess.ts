import {and, eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../../context.ts';
import {defineFilteredQuery} from '../../../db/filteredQuery.ts';
import {isAnyId} from '../../../db/queries.ts';
import {users} from '../../../db/schema/accounts.ts';
import type {PrincipalType} from '../../../db/schema/documents.ts';
import type {PermissionLevel} from '../../../db/schema/workspaces.ts';
import {decodeCursor, nameCursorSchema, toPage, type Page} from '../../../http/pagination.ts';
import {IS_AFTER_LAST_USER, MATCHES_NAME_OR_EMAIL} from '../../users/directory.ts';
import {getFiledDocument} from '../queries.ts';
import {selectGrantCoverage} from '../readers.ts';
import type {DocumentCapabilities} from '../schemas.ts';
import {selectPrincipalName} from './principals.ts';
import type {EffectiveAccess, ReaderQuery} from './schemas.ts';

const coverage = selectGrantCoverage(sql.placeholder('documentId'));
const principalType = sql<PrincipalType>`highest.principal_type`;
const principalId = sql<string>`highest.principal_id`;

const selectEffectiveAccess = defineFilteredQuery<EffectiveAccess>(
  'select_effective_access',
  {query: MATCHES_NAME_OR_EMAIL, lastId: IS_AFTER_LAST_USER},
  (db, condition) => {
    const isReader = sql`${users.id} in (select user_id from ${coverage} coverage)`;
    const pageIds = db
      .select({id: users.id})
      .from(users)
      .where(and(eq(users.orgId, sql.placeholder('orgId')), users.active, isReader, condition))
      .orderBy(users.name, users.id)
      .limit(sql.placeholder('limit'));
    // The page is cut first, so that only its users' grants are ranked.
    const highestGrants = sql`(
      select distinct on (user_id) * from ${coverage} coverage where user_id in ${pageIds}
      order by user_id, level desc, principal_type, principal_id) highest`;
    return db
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
      .orderBy(users.name, users.id);
  },
);

/** Lists the active users who can read the document, by name, for a caller who has `capability`. */
export async function listEffectiveAccess(
  context: RequestContext,
  documentId: string,
  capability: keyof DocumentCapabilities,
  {query, cursor, limit}: ReaderQuery,
): Promise<Page<EffectiveAccess>> {
  await getFiledDocument(context, documentId, capability);
  const {db, user} = context;
  const [lastName, lastId] = decodeCursor(nameCursorSchema, cursor) ?? [];
  const rows = await selectEffectiveAccess(db, {
    documentId,
    orgId: user.orgId,
    query,
    lastName,
    lastId,
    limit: limit + 1,
  });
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
