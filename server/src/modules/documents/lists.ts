import {and, asc, desc, eq, isNotNull, isNull, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery, type Database} from '../../db/database.ts';
import {documents, documentVersions, permissions} from '../../db/schema/documents.ts';
import {workspaceMembers, workspaces, type PermissionLevel} from '../../db/schema/workspaces.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {
  decodeCursor,
  instantCursorSchema,
  isAfterSortKey,
  nameCursorSchema,
  toPage,
  type Page,
} from '../../http/pagination.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {READER_PLACEHOLDERS as reader, selectGrantedLevel, toReaderValues} from './access.ts';
import {toNameKey} from './names.ts';
import {getDocumentCapabilities} from './policy.ts';
import {documentColumns, isCurrentVersion} from './queries.ts';
import type {Document, DocumentQuery, DocumentSort, SortedPageQuery} from './schemas.ts';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** `startValue` precedes every row, so that the first page uses the same statement as the others. */
const SORT_ORDERS = {
  newest: {field: 'updatedAt', direction: 'desc', cursorSchema: instantCursorSchema, startValue: 'infinity'},
  oldest: {field: 'updatedAt', direction: 'asc', cursorSchema: instantCursorSchema, startValue: '-infinity'},
  name: {field: 'nameKey', direction: 'asc', cursorSchema: nameCursorSchema, startValue: ''},
} as const;

type PlaceholderValues = Record<string, unknown>;
type ListRow = Omit<Document, 'capabilities'> & {nameKey: string};
type DocumentList = (
  context: RequestContext,
  page: SortedPageQuery,
  values?: PlaceholderValues,
) => Promise<Page<Document>>;

interface ListDefinition {
  /** Without a name PostgreSQL plans each execution, which a condition of varying selectivity needs. */
  statementName?: string;
  conditions: SQL[];
  /** Set when `conditions` match readable rows only. The page is then cut before any level is computed. */
  impliesGrant?: boolean;
}

function prepareListQuery(
  db: Database,
  {statementName, conditions, impliesGrant}: ListDefinition,
  sort: DocumentSort,
): {execute(values: PlaceholderValues): Promise<ListRow[]>} {
  const {field, direction} = SORT_ORDERS[sort];
  const sortColumns = [documents[field], documents.id];
  const isAfterCursor = isAfterSortKey(sortColumns, direction, [
    sql.placeholder('sortValue'),
    sql.placeholder('sortId'),
  ]);
  const ordering = sortColumns.map(direction === 'asc' ? asc : desc);
  const limit = sql.placeholder('limit');
  const isListed = and(...conditions, eq(documents.orgId, reader.orgId), isNull(documents.deletedAt), isAfterCursor);
  const pageIds = db
    .select({id: documents.id})
    .from(documents)
    .where(isListed)
    .orderBy(...ordering)
    .limit(limit);
  const level = sql<PermissionLevel>`granted.level`;
  return db
    .select({...documentColumns, nameKey: documents.nameKey, level})
    .from(documents)
    .crossJoinLateral(sql`${selectGrantedLevel(reader)} granted`)
    .innerJoin(documentVersions, isCurrentVersion)
    .where(and(impliesGrant ? sql`${documents.id} = any(array${pageIds})` : isListed, isNotNull(level)))
    .orderBy(...ordering)
    .limit(limit)
    .prepare(statementName ? `${statementName}_${sort}` : '');
}

function defineDocumentList(definition: ListDefinition): DocumentList {
  const getQueries = definePreparedQuery(db => ({
    newest: prepareListQuery(db, definition, 'newest'),
    oldest: prepareListQuery(db, definition, 'oldest'),
    name: prepareListQuery(db, definition, 'name'),
  }));
  return async ({db, user}, {sort, cursor, limit}, values) => {
    const {field, cursorSchema, startValue} = SORT_ORDERS[sort];
    const [sortValue, sortId] = decodeCursor(cursorSchema, cursor) ?? [startValue, NIL_ID];
    const rows = await getQueries(db)[sort].execute({
      ...values,
      ...toReaderValues(user),
      sortValue,
      sortId,
      limit: limit + 1,
    });
    const items = rows.map(row => ({capabilities: getDocumentCapabilities(user, row), ...row}));
    return toPage(items, limit, item => [item[field], item.id]);
  };
}

const isInFolder = eq(documents.folderId, sql.placeholder('folderId'));
const isInWorkspace = eq(documents.workspaceId, sql.placeholder('workspaceId'));
const hasNameKey = eq(documents.nameKey, sql.placeholder('nameKey'));
const matchesQuery = sql`${documents.searchName} like to_contains_pattern(${sql.placeholder('query')})`;
// `offset 0` keeps one index look-up per workspace. A join would also read the many grants in the reader's own.
const isGrantedFromOtherWorkspace = sql`${documents.id} = any(array(
  select document_id from ${workspaces}, lateral (
    select document_id from ${permissions}
    where workspace_id = ${workspaces.id} and principal_id = any(
      array(select workspace_id::text from ${workspaceMembers} where user_id = ${reader.id})
      || array[${reader.id}::text, ${reader.role}::text])
    offset 0) grants
  where org_id = ${reader.orgId} and not ${isInWorkspacesOf(workspaces.id, reader.id)}))`;

const listFolder = defineDocumentList({statementName: 'list_folder_documents', conditions: [isInFolder]});
const listByName = defineDocumentList({conditions: [isInFolder, hasNameKey]});
const searchFolder = defineDocumentList({conditions: [isInFolder, matchesQuery]});
const searchWorkspace = defineDocumentList({conditions: [isInWorkspace, matchesQuery]});

export const listSharedDocuments = defineDocumentList({
  statementName: 'list_shared_documents',
  conditions: [isGrantedFromOtherWorkspace],
  impliesGrant: true,
});

export function listDocuments(
  context: RequestContext,
  {folderId, workspaceId, name, query = '', ...page}: DocumentQuery,
): Promise<Page<Document>> {
  if (folderId && name) {
    return listByName(context, page, {folderId, nameKey: toNameKey(name)});
  }
  if (folderId) {
    return query ? searchFolder(context, page, {folderId, query}) : listFolder(context, page, {folderId});
  }
  if (workspaceId && !name) {
    return searchWorkspace(context, page, {workspaceId, query});
  }
  throw createFieldError('folderId', 'is required with name, and without workspaceId');
}
