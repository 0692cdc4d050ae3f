import {useState, type ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import EmptyState from '../../../../components/states/EmptyState';
import QueryView from '../../../../components/states/QueryView';
import {useAccount, useCreateAuthenticatorKey} from '../../../../hooks/queries/account';
import AuthenticatorEnrolment from './AuthenticatorEnrolment';
import AuthenticatorStatus from './AuthenticatorStatus';
import RecoveryCodeList from './RecoveryCodeList';

export default function AuthenticatorScreen(): ReactElement {
  const accountQuery = useAccount();
  const createKey = useCreateAuthenticatorKey();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  function showRecoveryCodes(codes: string[]): void {
    setRecoveryCodes(codes);
    createKey.reset();
  }

  function renderStep(): ReactElement {
    if (recoveryCodes) {
      return <RecoveryCodeList recoveryCodes={recoveryCodes} onDone={() => setRecoveryCodes(undefined)} />;
    }
    if (createKey.data) {
      return <AuthenticatorEnrolment authenticatorKey={createKey.data} onConfirmed={showRecoveryCodes} />;
    }
    return (
      <QueryView query={accountQuery} skeleton={<RowsSkeleton />}>
        {({hasAuthenticator, recoveryCodeCount}) =>
          hasAuthenticator ? (
            <AuthenticatorStatus recoveryCodeCount={recoveryCodeCount} onCodesReplaced={showRecoveryCodes} />
          ) : (
            <EmptyState
              icon="shield-key-outline"
              title="Get your codes from an app"
              message="It is safer and quicker than e-mail. Any authenticator app works, as do most password managers."
              action={{
                label: 'Set up authenticator',
                needsConnection: true,
                isLoading: createKey.isPending,
                onPress: createKey.mutate,
              }}
            />
          )
        }
      </QueryView>
    );
  }

  return (
    <ScreenLayout title="Authenticator app">
      <ScrollContent isForm>{renderStep()}</ScrollContent>
    </ScreenLayout>
  );
}
