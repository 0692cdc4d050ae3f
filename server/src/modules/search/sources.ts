import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {AuthenticatedUser} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {messages} from '../../db/schema/chat.ts';
import {documents} from '../../db/schema/documents.ts';
import {events} from '../../db/schema/events.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import type {SearchSourceName} from '../../db/schema/search.ts';
import {tasks} from '../../db/schema/tasks.ts';
import {isInChannelsOf} from '../chat/membership.ts';
import {isDocumentReadableBy} from '../documents/access.ts';
import {isEventVisibleTo} from '../events/queries.ts';
import {isOrderVisibleTo} from '../purchaseOrders/queries.ts';
import {isTaskVisibleTo} from '../tasks/queries.ts';
import type {SearchTargetType} from './schemas.ts';
import {selectChannelScopes, selectDocumentScopes, selectOrganisationScope, selectWorkspaceScopes} from './scopes.ts';
import {
  loadDocuments,
  loadEvents,
  loadMessages,
  loadOrders,
  loadTasks,
  loadUsers,
  type TargetLoader,
} from './targets.ts';

interface SearchSource {
  targetType: SearchTargetType;
  table: PgTable & {id: PgColumn};
  /** Selects every `scopeId` in which `user` may have a result. It narrows the search, and grants nothing. */
  selectScopeIds: (user: AuthenticatedUser) => SQL;
  /** Removes the part of a phrase that the entries do not hold. `isListed` then checks the whole phrase. */
  toEntryPhrase?: (phrase: string) => string;
  /** Matches the rows of `table` that `user` may be shown. */
  isListed: (user: AuthenticatedUser, patterns: SQL) => SQL | undefined;
  loadTargets: TargetLoader;
}

const documentSource: SearchSource = {
  targetType: 'document',
  table: documents,
  selectScopeIds: selectDocumentScopes,
  isListed: isDocumentReadableBy,
  loadTargets: loadDocuments,
};

export const SEARCH_SOURCES: Record<SearchSourceName, SearchSource> = {
  user: {
    targetType: 'user',
    table: users,
    selectScopeIds: selectOrganisationScope,
    // An entry leaves out the address's domain, or "com" would list everyone.
    toEntryPhrase: phrase => phrase.replace(/(?<=.) @.*/, ''),
    isListed: (user, patterns) =>
      and(
        eq(users.orgId, user.orgId),
        eq(users.active, true),
        sql`to_search_text(${users.name} || ' ' || ${users.email}) like all (${patterns})`,
      ),
    loadTargets: loadUsers,
  },
  document_name: documentSource,
  document_text: {
    ...documentSource,
    // A document whose name matches is already listed by document_name.
    isListed: (user, patterns) =>
      and(
        isDocumentReadableBy(user),
        sql`not to_search_text(expand_document_name(${documents.name})) like all (${patterns})`,
      ),
  },
  message: {
    targetType: 'message',
    table: messages,
    selectScopeIds: selectChannelScopes,
    isListed: user => and(isInChannelsOf(messages.channelId, user.id), isNull(messages.deletedAt)),
    loadTargets: loadMessages,
  },
  task: {
    targetType: 'task',
    table: tasks,
    selectScopeIds: selectWorkspaceScopes,
    isListed: isTaskVisibleTo,
    loadTargets: loadTasks,
  },
  event: {
    targetType: 'event',
    table: events,
    selectScopeIds: selectWorkspaceScopes,
    isListed: user => and(isEventVisibleTo(user), isNull(events.cancelledAt)),
    loadTargets: loadEvents,
  },
  purchase_order: {
    targetType: 'purchase_order',
    table: purchaseOrders,
    selectScopeIds: selectOrganisationScope,
    isListed: isOrderVisibleTo,
    loadTargets: loadOrders,
  },
};
