import {QueryObserver} from '@tanstack/react-query';
import {createMemoryDevice} from '../../../dev/memory/createMemoryDevice';
import {ApiError} from '../../api/ApiError';
import {createCachePersistence, MAX_CACHE_SIZE_BYTES, SAVE_INTERVAL_MS} from './cachePersistence';
import {createQueryClient} from './queryClient';
import {MAX_STORED_PAGE_COUNT} from './storedQuery';

const LARGE_VALUE = 'x'.repeat(MAX_CACHE_SIZE_BYTES * 0.4);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startCache(nativeServices = createMemoryDevice().nativeServices) {
  const queryClient = createQueryClient(nativeServices.toast);
  const persistence = createCachePersistence(nativeServices, queryClient);
  await persistence.start();
  return {
    queryClient,
    persistence,
    /** Returns the data that a cold start finds once the save interval has passed. */
    async readStoredData(queryKey) {
      jest.advanceTimersByTime(SAVE_INTERVAL_MS);
      return (await startCache(nativeServices)).queryClient.getQueryData(queryKey);
    },
  };
}

function overfillCache(queryClient) {
  ['oldest', 'older', 'newest'].forEach((key, index) =>
    queryClient.setQueryData([key], LARGE_VALUE, {updatedAt: index}),
  );
  jest.advanceTimersByTime(SAVE_INTERVAL_MS);
}

test('restores a query at the next start', async () => {
  const {queryClient, readStoredData} = await startCache();

  queryClient.setQueryData(['task'], {title: 'Count stock'});

  expect(await readStoredData(['task'])).toEqual({title: 'Count stock'});
});

test('writes nothing before the save interval has passed', async () => {
  const {queryClient, persistence} = await startCache();

  queryClient.setQueryData(['task'], {title: 'Count stock'});
  jest.advanceTimersByTime(SAVE_INTERVAL_MS - 1);

  expect(persistence.getSizeBytes()).toBe(0);
});

test('evicts the least recently fetched query past the size limit', async () => {
  const {queryClient} = await startCache();

  overfillCache(queryClient);

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([['older'], ['newest']]);
});

test('keeps the stored size within the limit', async () => {
  const {queryClient, persistence} = await startCache();

  overfillCache(queryClient);

  expect(persistence.getSizeBytes()).toBeLessThanOrEqual(MAX_CACHE_SIZE_BYTES);
});

test('does not evict a query that a screen observes', async () => {
  const {queryClient} = await startCache();
  new QueryObserver(queryClient, {queryKey: ['oldest'], enabled: false}).subscribe(() => {});

  overfillCache(queryClient);

  expect(queryClient.getQueryState(['oldest'])).toBeDefined();
});

test('stores only the first pages of a long list', async () => {
  const {queryClient, readStoredData} = await startCache();
  const pages = Array.from({length: 20}, (_, index) => index);

  queryClient.setQueryData(['task'], {pages, pageParams: pages});

  expect((await readStoredData(['task'])).pages).toEqual(pages.slice(0, MAX_STORED_PAGE_COUNT));
});

test('does not store a transient query', async () => {
  const {queryClient, readStoredData} = await startCache();

  await queryClient.fetchQuery({queryKey: ['search'], queryFn: () => 'result', meta: {isTransient: true}});

  expect(await readStoredData(['search'])).toBeUndefined();
});

test('removes a stored query once the server refuses it', async () => {
  const {queryClient, readStoredData} = await startCache();
  queryClient.setQueryData(['document'], {name: 'Salaries'});
  jest.advanceTimersByTime(SAVE_INTERVAL_MS);

  await queryClient.prefetchQuery({
    queryKey: ['document'],
    queryFn: () => Promise.reject(new ApiError('not_found', 'document was not found')),
    staleTime: 0,
  });

  expect(await readStoredData(['document'])).toBeUndefined();
});
