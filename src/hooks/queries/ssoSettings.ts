import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getSsoSettings, updateSsoSettings, type SsoChanges, type SsoSettings} from '../../api/generated';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useSsoSettings(): UseQueryResult<SsoSettings> {
  return useQuery({...ADMIN_QUERY_OPTIONS, queryKey: ['admin', 'sso'], queryFn: () => getSsoSettings()});
}

export function useUpdateSsoSettings(): ServerMutation<SsoSettings, SsoChanges> {
  return useServerMutation('admin', updateSsoSettings, {
    successMessage: 'Sign-in settings saved',
    isErrorHandled: true,
  });
}
