import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCloseSheet} from '../../hooks/useCloseSheet';

/** Runs a sheet's main action. The sheet closes unless the action rejects or resolves with false. */
export function useSheetAction<Variables = void>(
  runAction: (variables: Variables) => unknown,
): UseMutationResult<unknown, Error, Variables> {
  const closeSheet = useCloseSheet();
  return useMutation({
    meta: {isErrorHandled: true},
    mutationFn: async (variables: Variables) => runAction(variables),
    onSuccess: result => result !== false && closeSheet(),
  });
}
