import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import ErrorNotice from '../../components/forms/ErrorNotice';
import FormTextField from '../../components/forms/FormTextField';
import {LETTER_CODE_INPUT_PROPS, PASSWORD_INPUT_PROPS} from '../../components/forms/secretInputProps';
import SignInLayout from '../../components/layout/SignInLayout';
import {MIN_PASSWORD_LENGTH} from '../../config/limits';
import {useConfirmPasswordReset} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule, validateNewPassword} from '../../utils/fieldRules';
import SignInButton from './SignInButton';

export default function NewPasswordScreen({navigation, route}: AuthScreenProps<'NewPassword'>): ReactElement {
  const {domain, email} = route.params;
  const confirmReset = useConfirmPasswordReset();
  const {control, handleSubmit, setFocus} = useForm({defaultValues: {resetCode: '', password: ''}});

  const submitForm = handleSubmit(values =>
    confirmReset.mutate({domain, email, ...values}, {onSuccess: () => navigation.popTo('Password', route.params)}),
  );

  return (
    <SignInLayout
      title="Choose a password"
      message={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
      onBack={navigation.goBack}>
      <FormTextField
        {...LETTER_CODE_INPUT_PROPS}
        control={control}
        name="resetCode"
        rule={createRequiredRule('Enter the code from the e-mail.')}
        variant="underlined"
        label="Code from the e-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        rule={validateNewPassword}
        variant="underlined"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice
        error={confirmReset.error}
        messages={{invalid_code: 'That code is not right, or it has expired. Go back to get a new one.'}}
      />
      <SignInButton label="Save password" isLoading={confirmReset.isPending} onPress={submitForm} />
    </SignInLayout>
  );
}
