import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {hasErrorCode} from '../../api/ApiError';
import ErrorNotice from '../../components/forms/ErrorNotice';
import FormTextField from '../../components/forms/FormTextField';
import SignInLayout from '../../components/layout/SignInLayout';
import {useVerifyMfaCode} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule} from '../../utils/fieldRules';
import SignInButton from './SignInButton';

export default function MfaCodeScreen({navigation, route}: AuthScreenProps<'MfaCode'>): ReactElement {
  const verifyCode = useVerifyMfaCode();
  const {control, handleSubmit} = useForm({defaultValues: {mfaCode: ''}});
  const submitForm = handleSubmit(({mfaCode}) => verifyCode.mutate({challengeId: route.params.challengeId, mfaCode}));

  return (
    <SignInLayout
      title="Enter your code"
      message="We have e-mailed you a six-digit code. It works for five minutes."
      onBack={navigation.goBack}>
      <FormTextField
        control={control}
        name="mfaCode"
        rule={createRequiredRule('Enter the code.')}
        variant="underlined"
        label="Verification code"
        icon="shield-key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={verifyCode.error} />
      {hasErrorCode(verifyCode.error, 'challenge_expired') ? (
        <SignInButton label="Start again" onPress={navigation.goBack} />
      ) : (
        <SignInButton label="Verify" isLoading={verifyCode.isPending} onPress={submitForm} />
      )}
    </SignInLayout>
  );
}
