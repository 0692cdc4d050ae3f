import {and, desc, eq, getTableColumns, gte, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import {decodeCursor, isAfterPlaceholders, toPage, type Page} from '../../http/pagination.ts';
import {instantInputSchema} from '../../http/schemas.ts';
import {toRangeEnd, toRangeStart} from '../../plainDates.ts';
import {auditNameColumns} from './names.ts';
import type {AuditEntry, AuditQuery} from './schemas.ts';
import {describeAuditEntry} from './sentences/describeAuditEntry.ts';
import type {NamedAuditEntry} from './sentences/nouns.ts';

const cursorSchema = z.tuple([instantInputSchema, z.int()]);

type EntryRow = NamedAuditEntry & {sequence: number};

// Each combination of filters has its own index.
const selectEntries = defineFilteredQuery<EntryRow>(
  'list_audit_entries',
  {
    actorId: eq(auditEntries.actorId, sql.placeholder('actorId')),
    action: eq(auditEntries.action, sql.placeholder('action')),
  },
  (db, condition) =>
    db
      .select({...getTableColumns(auditEntries), ...auditNameColumns})
      .from(auditEntries)
      .where(
        and(
          eq(auditEntries.orgId, sql.placeholder('orgId')),
          condition,
          gte(auditEntries.at, sql.placeholder('from')),
          isAfterPlaceholders({beforeAt: auditEntries.at, beforeSequence: auditEntries.sequence}, 'desc'),
        ),
      )
      .orderBy(desc(auditEntries.at), desc(auditEntries.sequence))
      .limit(sql.placeholder('limit')),
);

export async function listAuditEntries(
  {db, user, timeZone}: RequestContext,
  {actorId, action, from, to, cursor, limit}: AuditQuery,
): Promise<Page<AuditEntry>> {
  // The cursor replaces `to`: given two upper bounds, the index scan may start at the wrong one.
  const [beforeAt, beforeSequence] = decodeCursor(cursorSchema, cursor) ?? [to && toRangeEnd(to, timeZone), 0];
  const rows = await selectEntries(db, {
    orgId: user.orgId,
    actorId,
    action,
    from: from ? toRangeStart(from, timeZone) : '-infinity',
    beforeAt: beforeAt ?? 'infinity',
    beforeSequence,
    limit: limit + 1,
  });
  const entries = rows.map(row => ({description: describeAuditEntry(row), ...row}));
  return toPage(entries, limit, entry => [entry.at, entry.sequence]);
}
