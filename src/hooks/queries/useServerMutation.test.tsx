import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createQueryClient} from '../../services/cache/queryClient';
import {useServerMutation} from './useServerMutation';

test("a write during a list's first fetch appears in that list", async () => {
  const queryClient = createQueryClient({showMessage: jest.fn()});
  let resolveFirstFetch;
  const fetchNames = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (resolveFirstFetch = resolve)))
    .mockResolvedValue(['Accounting']);
  const {result} = renderHook(
    () => ({
      names: useQuery({queryKey: ['admin'], queryFn: fetchNames}).data,
      mutation: useServerMutation('admin', async () => {}),
    }),
    {wrapper: ({children}) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>},
  );

  act(() => result.current.mutation.mutate());
  await waitFor(() => expect(queryClient.getQueryState(['admin']).isInvalidated).toBe(true));
  resolveFirstFetch([]);
  await waitFor(() => expect(result.current.mutation.isSuccess).toBe(true));

  expect(result.current.names).toEqual(['Accounting']);
});
