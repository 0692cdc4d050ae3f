import {QueryClient} from '@tanstack/react-query';
import {EventEmitter} from 'node:events';
import {sendRequest} from '../../api/client';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {useSessionStore} from '../../stores/useSessionStore';
import {MAX_CHANNEL_COUNT} from './prefetchOfflineData';
import {createPrefetchService, PREFETCH_INTERVAL_MS} from './prefetchService';

jest.mock('../../api/client');

const LATENCY_MS = 100;
const RUN_DURATION_MS = PREFETCH_INTERVAL_MS / 4;
const CHANNELS = Array.from({length: 50}, (_, index) => ({id: `channel-${index}`, lastChangeSequence: 0}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

let service;

afterEach(() => service.stop());

function startService() {
  const emitter = new EventEmitter();
  const onEvent = (eventName, listener) => {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  };
  const queryClient = new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
  jest.mocked(sendRequest).mockReset();
  jest.mocked(sendRequest).mockImplementation(async ({url}) => {
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
    return {items: url === '/channels' ? CHANNELS : [], nextCursor: null};
  });
  useSessionStore.setState({user: {id: 'user', capabilities: {}}});
  service = createPrefetchService({
    queryClient,
    realtime: {onEvent, onConnect: listener => onEvent('connect', listener)},
  });
  service.start();
  useConnectionStore.setState({isOnline: true});
  return {emitter, queryClient};
}

const listRequestedUrls = () => jest.mocked(sendRequest).mock.calls.map(([{url}]) => url);

async function finishFirstRun() {
  const dependencies = startService();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);
  jest.mocked(sendRequest).mockClear();
  return dependencies;
}

test('fetches the messages of the most recent channels only', async () => {
  startService();

  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

  expect(listRequestedUrls().filter(url => url.endsWith('/messages'))).toHaveLength(MAX_CHANNEL_COUNT);
});

test('sends at most four requests per round trip', async () => {
  startService();

  await jest.advanceTimersByTimeAsync(LATENCY_MS * 2.5);

  expect(listRequestedUrls().length).toBeLessThanOrEqual(3 * 4);
});

test('sends no request for a reconnect within the interval', async () => {
  const {emitter} = await finishFirstRun();

  emitter.emit('connect');
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

  expect(listRequestedUrls()).toEqual([]);
});

test('runs once for several reconnects when the interval has passed', async () => {
  const {emitter} = await finishFirstRun();

  emitter.emit('connect');
  emitter.emit('connect');
  await jest.advanceTimersByTimeAsync(PREFETCH_INTERVAL_MS * 3);

  expect(listRequestedUrls().filter(url => url === '/users')).toHaveLength(1);
});

test('refetches only the invalidated queries after a change', async () => {
  const {emitter, queryClient} = await finishFirstRun();

  await queryClient.invalidateQueries({queryKey: ['notification']});
  emitter.emit('entity:change');
  await jest.advanceTimersByTimeAsync(PREFETCH_INTERVAL_MS);

  expect(listRequestedUrls()).toEqual(['/notifications']);
});

test('continues after a failed request', async () => {
  startService();
  jest.mocked(sendRequest).mockRejectedValue(new Error('request failed'));

  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

  expect(listRequestedUrls()).toContain('/purchase-orders');
});

test('caches nothing after the session has ended during a run', async () => {
  const {queryClient} = startService();
  await jest.advanceTimersByTimeAsync(LATENCY_MS * 1.5);

  queryClient.clear();
  service.stop();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
