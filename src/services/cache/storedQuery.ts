import type {DehydratedState, InfiniteData, Query} from '@tanstack/react-query';
import {isRecordUnavailable} from '../../api/ApiError';

export const MAX_STORED_PAGE_COUNT = 4;

export type StoredQuery = DehydratedState['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** A restored list refetches every page that it holds, so only its first pages are stored. */
function truncatePages(data: unknown): unknown {
  return isPagedData(data)
    ? {pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT)}
    : data;
}

/** Returns what is stored for `query`, or undefined when nothing may be. */
export function toStoredQuery({queryKey, queryHash, state, meta}: Query): StoredQuery | undefined {
  if (state.data === undefined || meta?.isTransient || isRecordUnavailable(state.error)) {
    return undefined;
  }
  return {
    queryKey,
    queryHash,
    dehydratedAt: Date.now(),
    state: {...state, data: truncatePages(state.data), status: 'success', error: null, fetchFailureReason: null},
  };
}
