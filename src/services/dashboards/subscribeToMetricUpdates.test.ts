import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {COALESCING_DELAY_MS, subscribeToMetricUpdates} from './subscribeToMetricUpdates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeRevenueWidgets(widgetCount) {
  const queryClient = new QueryClient({defaultOptions: {queries: {staleTime: Infinity, gcTime: Infinity}}});
  const realtime = {onEvent: jest.fn()};
  const queryFn = jest.fn(async () => []);
  for (let index = 0; index < widgetCount; index += 1) {
    new QueryObserver(queryClient, {queryKey: ['metric', 'revenue', index], queryFn, initialData: []}).subscribe(
      () => {},
    );
  }
  subscribeToMetricUpdates({queryClient, realtime});
  const [, handleUpdate] = realtime.onEvent.mock.lastCall;
  return {queryFn, emitUpdate: () => handleUpdate({metricKey: 'revenue'})};
}

test('a burst of updates leads to one fetch', async () => {
  const {queryFn, emitUpdate} = observeRevenueWidgets(1);

  Array.from({length: 50}, emitUpdate);
  await jest.advanceTimersByTimeAsync(4 * COALESCING_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a constant feed refetches 40 widgets only twice in 10 seconds', async () => {
  const {queryFn, emitUpdate} = observeRevenueWidgets(40);

  setInterval(emitUpdate, 100);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(80);
});
