import {useCallback, useEffect, type ReactElement} from 'react';
import SignInLayout from '../../components/layout/SignInLayout';
import Notice from '../../components/primitives/Notice';
import {useSsoSignIn} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import SignInButton from './SignInButton';
import {getSsoErrorMessage} from './ssoMessages';

export default function SsoScreen({navigation, route}: AuthScreenProps<'Sso'>): ReactElement {
  const {domain, organisationName} = route.params;
  const {mutate, error, isPending} = useSsoSignIn();

  const startSignIn = useCallback(
    () =>
      mutate(domain, {
        onSuccess: result => result?.status === 'mfa_required' && navigation.navigate('MfaCode', result),
      }),
    [mutate, domain, navigation],
  );
  useEffect(startSignIn, [startSignIn]);

  return (
    <SignInLayout
      icon="shield-account-outline"
      title={`Sign in to ${organisationName}`}
      message="Your company's sign-in page opens in the browser, then brings you back here."
      onBack={navigation.goBack}>
      {error && <Notice tone="danger" icon="alert-circle-outline" message={getSsoErrorMessage(error)} />}
      <SignInButton label={error ? 'Try again' : 'Open sign-in page'} isLoading={isPending} onPress={startSignIn} />
    </SignInLayout>
  );
}
