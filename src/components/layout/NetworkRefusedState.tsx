import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ERROR_MESSAGES} from '../../api/errorMessages';
import {useAppServices} from '../../hooks/useAppServices';
import EmptyState from '../states/EmptyState';
import ScrollContent from './ScrollContent';

export default function NetworkRefusedState(): ReactElement {
  const {connectivity, queryClient} = useAppServices();
  const retry = useMutation({
    mutationFn: connectivity.retryRefusedNetwork,
    onSuccess: () => queryClient.invalidateQueries(),
  });
  return (
    <ScrollContent>
      <EmptyState
        icon="shield-lock-outline"
        tone="danger"
        title={ERROR_MESSAGES.ip_not_allowed}
        message="Connect to your company's network or VPN, then try again."
        action={{label: 'Retry', icon: 'refresh', isLoading: retry.isPending, onPress: retry.mutate}}
      />
    </ScrollContent>
  );
}
