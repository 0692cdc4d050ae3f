import {useMutation, useQueryClient, type MutationMeta, type UseMutationResult} from '@tanstack/react-query';
import type {EntityChange} from '../../api/generated';
import {refreshQueries} from '../../services/cache/refreshQueries';

export type ServerMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/** An online write. It stays pending until the queries on `entityType` show its result. */
export function useServerMutation<Result, Variables = void>(
  entityType: EntityChange['entityType'] | 'admin' | 'account' | 'metric',
  sendChange: (variables: Variables) => Promise<Result>,
  meta?: MutationMeta,
): ServerMutation<Result, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendChange(variables),
    onSuccess: () => refreshQueries(queryClient, [entityType]),
    meta,
  });
}
