import {and, desc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../../context.ts';
import {defineFilteredQuery} from '../../../db/filteredQuery.ts';
import {users} from '../../../db/schema/accounts.ts';
import {auditEntries} from '../../../db/schema/audit.ts';
import {decodeCursor, isAfterPlaceholders, toPage, type Page, type PageQuery} from '../../../http/pagination.ts';
import {instantInputSchema} from '../../../http/schemas.ts';
import {getFiledDocument} from '../queries.ts';
import {selectPrincipalName} from '../sharing/principals.ts';
import type {DocumentActivity} from './schemas.ts';

const cursorSchema = z.tuple([instantInputSchema, z.int()]);

const {id, sequence, action, details, at} = auditEntries;
const principalName = selectPrincipalName(sql`${details} ->> 'principalType'`, sql`${details} ->> 'principalId'`);

const selectActivity = defineFilteredQuery(
  'select_document_activity',
  {lastSequence: isAfterPlaceholders({lastAt: at, lastSequence: sequence}, 'desc')},
  (db, condition) =>
    db
      .select({id, sequence, action, details, at, actorId: users.id, actorName: users.name, principalName})
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.actorId))
      .where(
        and(
          eq(auditEntries.targetId, sql.placeholder('documentId')),
          eq(auditEntries.targetType, 'document'),
          condition,
        ),
      )
      .orderBy(desc(at), desc(sequence))
      .limit(sql.placeholder('limit')),
);

export async function listActivity(
  context: RequestContext,
  documentId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<DocumentActivity>> {
  const {capabilities} = await getFiledDocument(context, documentId, 'canComment');
  const [lastAt, lastSequence] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectActivity(context.db, {documentId, lastAt, lastSequence, limit: limit + 1});
  const redactedFields: Partial<DocumentActivity> = capabilities.canSetPermissions
    ? {}
    : {principalName: undefined, level: undefined};
  const items = rows.map(row => Object.assign({}, row.details, row, redactedFields));
  return toPage(items, limit, item => [item.at, item.sequence]);
}
