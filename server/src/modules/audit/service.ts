import {and, desc, eq, gte, lt} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import {decodeCursor, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {instantInputSchema} from '../../http/schemas.ts';
import type {AuditEntry, AuditQuery} from './schemas.ts';

const cursorSchema = z.tuple([instantInputSchema, z.int()]);

export async function listAuditEntries({db, user}: RequestContext, query: AuditQuery): Promise<Page<AuditEntry>> {
  const rows = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.orgId, user.orgId),
        query.actorId ? eq(auditEntries.actorId, query.actorId) : undefined,
        query.action && eq(auditEntries.action, query.action),
        query.from && gte(auditEntries.at, query.from),
        query.to && lt(auditEntries.at, query.to),
        isAfterSortKey([auditEntries.at, auditEntries.sequence], 'desc', decodeCursor(cursorSchema, query.cursor)),
      ),
    )
    .orderBy(desc(auditEntries.at), desc(auditEntries.sequence))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, row => [row.at, row.sequence]);
}
