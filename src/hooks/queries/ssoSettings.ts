import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getSsoSettings, updateSsoSettings, type SsoChanges, type SsoSettings} from '../../api/generated';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useSsoSettings(): UseQueryResult<SsoSettings> {
  return useQuery({queryKey: ['admin', 'sso'], queryFn: () => getSsoSettings()});
}

export function useUpdateSsoSettings(): ServerMutation<SsoSettings, SsoChanges> {
  return useServerMutation('admin', updateSsoSettings, {
    successMessage: 'Sign-in settings saved',
    isErrorHandled: true,
  });
}
