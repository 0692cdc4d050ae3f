import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import ErrorNotice from '../../components/forms/ErrorNotice';
import FormTextField from '../../components/forms/FormTextField';
import {PASSWORD_INPUT_PROPS} from '../../components/forms/secretInputProps';
import SignInLayout from '../../components/layout/SignInLayout';
import {usePasswordSignIn} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule, validateEmail} from '../../utils/fieldRules';
import {EMAIL_INPUT_PROPS} from './inputProps';
import SignInButton from './SignInButton';
import SignInLink from './SignInLink';

export default function PasswordScreen({navigation, route}: AuthScreenProps<'Password'>): ReactElement {
  const {domain, organisationName, email = ''} = route.params;
  const signIn = usePasswordSignIn();
  const {control, handleSubmit, getValues, setFocus} = useForm({values: {email, password: ''}});

  const submitForm = handleSubmit(credentials =>
    signIn.mutate(
      {domain, ...credentials},
      {onSuccess: result => result.status === 'mfa_required' && navigation.navigate('MfaCode', result)},
    ),
  );

  function openPasswordReset(): void {
    signIn.reset();
    navigation.navigate('PasswordResetRequest', {domain, organisationName, email: getValues('email')});
  }

  return (
    <SignInLayout title={`Sign in to ${organisationName}`} onBack={navigation.goBack}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rule={validateEmail}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        rule={createRequiredRule('Enter your password.')}
        variant="underlined"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={signIn.error} />
      <SignInButton label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      <SignInLink label="Set up or reset password" onPress={openPasswordReset} />
    </SignInLayout>
  );
}
