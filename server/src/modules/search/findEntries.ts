import {sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {searchEntries, type SearchSourceName} from '../../db/schema/search.ts';
import {isAfterSortKey} from '../../http/pagination.ts';
import {toLikePatterns} from './phrases.ts';
import {SEARCH_SOURCES} from './sources.ts';

export const MAX_SCANNED_ENTRY_COUNT = 2000;
const MAX_SCANNED_SIZE_BYTES = 250_000;

const NEWEST_FIRST = sql`sort_at desc, target_id desc`;

interface EntryQuery {
  source: SearchSourceName;
  phrases: string[];
  lastSortKey: [sortAt: Date, targetId: string] | undefined;
  limit: number;
}

export interface Entry {
  targetId: string;
  sortAt: Date;
}

/** The entries in `scopeIds` among the organisation's newest. `is true` prevents a join, which would lose the order. */
function selectNewestCandidates(isRemaining: SQL, scopeIds: SQL, orgId: string): SQL {
  return sql`
    select * from (
      select *, sum(octet_length(search_text)) over (order by ${NEWEST_FIRST} rows unbounded preceding) as scanned_size_bytes
      from (
        select target_id, sort_at, scope_id, search_text from ${searchEntries}
        where org_id = ${orgId} and ${isRemaining} order by ${NEWEST_FIRST} limit ${MAX_SCANNED_ENTRY_COUNT}) newest
      where (scope_id in (${scopeIds})) is true) scoped
    where scanned_size_bytes <= ${MAX_SCANNED_SIZE_BYTES}`;
}

/** The entries in `scopeIds` that have every term. `offset 0` sorts them first, so that only a page is checked. */
function selectIndexedCandidates(isRemaining: SQL, scopeIds: SQL, phrases: string[]): SQL {
  const prefixQueries = phrases.map(phrase => sql`to_prefix_query(${phrase})`);
  return sql`
    select target_id, sort_at, search_text from ${searchEntries}
    where ${isRemaining}
      and to_search_terms(search_text) @@ (${sql.join(prefixQueries, sql` && `)})
      and array[scope_id] && array(${scopeIds})
    order by ${NEWEST_FIRST} offset 0`;
}

/**
 * Returns the newest entries of `source` that contain every phrase and that the caller can open.
 *
 * A GIN index returns all matches, unordered, which is slow for a frequent word. Such a word fills the page from a
 * bounded scan of the newest entries, so the index is read only for words that are too rare for that.
 */
export async function findEntries(
  {db, user}: RequestContext,
  {source, phrases, lastSortKey, limit}: EntryQuery,
): Promise<Entry[]> {
  const {table, selectScopeIds, toEntryPhrase, isListed} = SEARCH_SOURCES[source];
  const scopeIds = selectScopeIds(user);
  const entryPhrases = toEntryPhrase ? phrases.map(toEntryPhrase) : phrases;
  const isAfterCursor = isAfterSortKey([searchEntries.sortAt, searchEntries.targetId], 'desc', lastSortKey);
  const isRemaining = sql`source = ${source} and ${isAfterCursor ?? sql`true`}`;

  function selectMatches(candidates: SQL): Promise<Entry[]> {
    return db
      .select({targetId: sql<string>`target_id`, sortAt: sql`sort_at`.mapWith(searchEntries.sortAt)})
      .from(sql`(${candidates}) candidates`)
      .where(
        sql`search_text like all (${toLikePatterns(entryPhrases)})
          and (select true from ${table} where ${table.id} = target_id and ${isListed(user, toLikePatterns(phrases))})`,
      )
      .orderBy(NEWEST_FIRST)
      .limit(limit);
  }

  const newestMatches = await selectMatches(selectNewestCandidates(isRemaining, scopeIds, user.orgId));
  return newestMatches.length === limit
    ? newestMatches
    : selectMatches(selectIndexedCandidates(isRemaining, scopeIds, entryPhrases));
}
