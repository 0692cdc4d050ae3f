import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import ErrorNotice from '../../components/forms/ErrorNotice';
import FormTextField from '../../components/forms/FormTextField';
import SignInLayout from '../../components/layout/SignInLayout';
import {useRequestPasswordReset} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {validateEmail} from '../../utils/fieldRules';
import {EMAIL_INPUT_PROPS} from './inputProps';
import SignInButton from './SignInButton';

export default function PasswordResetRequestScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordResetRequest'>): ReactElement {
  const requestReset = useRequestPasswordReset();
  const {control, handleSubmit} = useForm({defaultValues: {email: route.params.email}});

  const submitForm = handleSubmit(({email}) =>
    requestReset.mutate(
      {domain: route.params.domain, email},
      {onSuccess: () => navigation.navigate('NewPassword', {...route.params, email: email.trim()})},
    ),
  );

  return (
    <SignInLayout
      title="Set up or reset password"
      message="We will e-mail you a code for choosing a password."
      onBack={navigation.goBack}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        rule={validateEmail}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={requestReset.error} />
      <SignInButton label="Send code" isLoading={requestReset.isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
