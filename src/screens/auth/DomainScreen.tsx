import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../api/errorMessages';
import FormTextField from '../../components/forms/FormTextField';
import SignInLayout from '../../components/layout/SignInLayout';
import {useStartSignIn} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule} from '../../utils/fieldRules';
import {ADDRESS_INPUT_PROPS} from './inputProps';
import SignInButton from './SignInButton';
import SignInReasonNotice from './SignInReasonNotice';

const DOMAIN_ERROR_MESSAGES = {
  not_found: 'No organisation uses this domain. Check it with your administrator.',
  validation_failed: 'Enter a domain, such as example.com.',
};

interface DomainScreenProps extends AuthScreenProps<'Domain'> {
  onBack?: () => void;
}

export default function DomainScreen({navigation, onBack}: DomainScreenProps): ReactElement {
  const startSignIn = useStartSignIn();
  const {control, handleSubmit, setError} = useForm({defaultValues: {domainOrEmail: ''}});

  const submitForm = handleSubmit(({domainOrEmail}) =>
    startSignIn.mutate(domainOrEmail, {
      onSuccess({domain, organisationName, ssoType}) {
        if (ssoType === 'password') {
          const email = domainOrEmail.includes('@') ? domainOrEmail.trim() : undefined;
          navigation.navigate('Password', {domain, organisationName, email});
        } else {
          navigation.navigate('Sso', {domain, organisationName});
        }
      },
      onError: error => setError('domainOrEmail', {message: getErrorMessage(error, DOMAIN_ERROR_MESSAGES)}),
    }),
  );

  return (
    <SignInLayout title="Sign in" onBack={onBack}>
      <SignInReasonNotice />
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
