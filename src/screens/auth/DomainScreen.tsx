import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {ERROR_MESSAGES, getErrorMessage} from '../../api/errorMessages';
import FormTextField from '../../components/forms/FormTextField';
import SignInLayout from '../../components/layout/SignInLayout';
import Notice from '../../components/primitives/Notice';
import {useStartSignIn} from '../../hooks/queries/auth';
import {useSessionStore} from '../../stores/useSessionStore';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule} from '../../utils/fieldRules';
import {ADDRESS_INPUT_PROPS} from './inputProps';
import SignInButton from './SignInButton';

const DOMAIN_ERROR_MESSAGES = {
  not_found: 'No organisation uses this domain. Check it with your administrator.',
  validation_failed: 'Enter a domain, such as example.com.',
};

export default function DomainScreen({navigation}: AuthScreenProps<'Domain'>): ReactElement {
  const endReason = useSessionStore(state => state.endReason);
  const startSignIn = useStartSignIn();
  const {control, handleSubmit, setError} = useForm({defaultValues: {domainOrEmail: ''}});

  const submitForm = handleSubmit(({domainOrEmail}) =>
    startSignIn.mutate(domainOrEmail, {
      onSuccess: ({domain, organisationName}) =>
        navigation.navigate('Password', {
          domain,
          organisationName,
          email: domainOrEmail.includes('@') ? domainOrEmail.trim() : undefined,
        }),
      onError: error => setError('domainOrEmail', {message: getErrorMessage(error, DOMAIN_ERROR_MESSAGES)}),
    }),
  );

  return (
    <SignInLayout title="Sign in">
      {endReason === 'expiry' && <Notice tone="warning" message={ERROR_MESSAGES.unauthenticated} />}
      {endReason === 'revocation' && <Notice tone="warning" message={ERROR_MESSAGES.device_revoked} />}
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        control={control}
        name="domainOrEmail"
        rule={createRequiredRule("Enter your organisation's domain.")}
        label="Organisation domain"
        icon="domain"
        placeholder="example.com"
        hint="You can also enter your work e-mail address."
        returnKeyType="next"
        onSubmitEditing={() => submitForm()}
      />
      <SignInButton label="Continue" isLoading={startSignIn.isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
