import {sql} from 'drizzle-orm';
import {index, pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';

/**
 * An insert only appends to a GIN index's pending list. Every search reads that list whole, and the insert that
 * fills it merges it, so it is kept far below the default of 4 MB.
 */
const PENDING_LIST_LIMIT_KB = 256;

/** In the order of the search results. */
export const searchSourceEnum = pgEnum('search_source', [
  'user',
  'document_name',
  'document_text',
  'message',
  'task',
  'event',
  'purchase_order',
]);

/** Written only by triggers on the searched tables. */
export const searchEntries = pgTable(
  'search_entries',
  {
    targetId: uuid().notNull(),
    orgId: uuid().notNull(),
    /** The target's channel, or else its workspace, or else its organisation. */
    scopeId: uuid().notNull(),
    sortAt: defineInstant().notNull(),
    source: searchSourceEnum().notNull(),
    /** The target's text after `to_search_text`. */
    searchText: text().notNull(),
  },
  table => [
    primaryKey({name: 'search_entries_pkey', columns: [table.targetId, table.source]}),
    index('search_entries_newest_index').on(table.orgId, table.source, table.sortAt, table.targetId),
    // One index per source, so that a word that is frequent in messages does not slow the search of the others.
    ...searchSourceEnum.enumValues.map(source =>
      index(`search_entries_${source}_index`)
        .using('gin', sql`to_search_terms(search_text)`, sql`(array[scope_id])`)
        .with({gin_pending_list_limit: PENDING_LIST_LIMIT_KB})
        .where(sql.raw(`source = '${source}'`)),
    ),
  ],
);

export type SearchSourceName = (typeof searchSourceEnum.enumValues)[number];
