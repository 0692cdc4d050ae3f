import {and, desc, eq, getTableColumns, gte, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import {decodeCursor, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {instantInputSchema} from '../../http/schemas.ts';
import {toRangeEnd, toRangeStart} from '../../plainDates.ts';
import {auditNameColumns} from './names.ts';
import type {AuditEntry, AuditQuery} from './schemas.ts';
import {describeAuditEntry} from './sentences/describeAuditEntry.ts';
import type {NamedAuditEntry} from './sentences/nouns.ts';

const cursorSchema = z.tuple([instantInputSchema, z.int()]);

type EntryRow = NamedAuditEntry & {sequence: number};
type EntryQuery = (db: Database) => {execute(values: Record<string, unknown>): Promise<EntryRow[]>};

function defineEntryQuery(...filterKeys: ('actorId' | 'action')[]): EntryQuery {
  const {orgId, at, sequence} = auditEntries;
  return definePreparedQuery(db =>
    db
      .select({...getTableColumns(auditEntries), ...auditNameColumns})
      .from(auditEntries)
      .where(
        and(
          eq(orgId, sql.placeholder('orgId')),
          ...filterKeys.map(key => eq(auditEntries[key], sql.placeholder(key))),
          gte(at, sql.placeholder('from')),
          isAfterSortKey([at, sequence], 'desc', [sql.placeholder('beforeAt'), sql.placeholder('beforeSequence')]),
        ),
      )
      .orderBy(desc(at), desc(sequence))
      .limit(sql.placeholder('limit'))
      .prepare(['list_audit_entries', ...filterKeys].join('_')),
  );
}

// Each combination of filters has its own statement and its own index.
const ALL_ACTORS_QUERIES = {allActions: defineEntryQuery(), oneAction: defineEntryQuery('action')};
const ONE_ACTOR_QUERIES = {allActions: defineEntryQuery('actorId'), oneAction: defineEntryQuery('actorId', 'action')};

export async function listAuditEntries(
  {db, user, timeZone}: RequestContext,
  {actorId, action, from, to, cursor, limit}: AuditQuery,
): Promise<Page<AuditEntry>> {
  const queries = actorId ? ONE_ACTOR_QUERIES : ALL_ACTORS_QUERIES;
  const getQuery = action ? queries.oneAction : queries.allActions;
  // The cursor replaces `to`: given two upper bounds, the index scan may start at the wrong one.
  const [beforeAt, beforeSequence] = decodeCursor(cursorSchema, cursor) ?? [to && toRangeEnd(to, timeZone), 0];
  const rows = await getQuery(db).execute({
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
