import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {hasErrorCode} from '../../api/ApiError';
import ErrorNotice from '../../components/forms/ErrorNotice';
import FormTextField from '../../components/forms/FormTextField';
import {DIGIT_CODE_INPUT_PROPS, LETTER_CODE_INPUT_PROPS} from '../../components/forms/secretInputProps';
import SignInLayout from '../../components/layout/SignInLayout';
import {useVerifyMfaCode} from '../../hooks/queries/auth';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {createRequiredRule} from '../../utils/fieldRules';
import SignInButton from './SignInButton';
import SignInLink from './SignInLink';

const INSTRUCTIONS = {
  email: 'We have e-mailed you a six-digit code. It works for five minutes.',
  totp: 'Enter the six-digit code that your authenticator app shows for Portico.',
  recovery: 'Enter one of the codes that you saved when you set up your authenticator. Each works once.',
};

const MISSING_CODE_HINTS = {
  email: 'No e-mail? Go back and sign in again for a new code.',
  totp: undefined,
  recovery: 'No codes left? Ask an administrator to reset your authenticator.',
};

export default function MfaCodeScreen({navigation, route}: AuthScreenProps<'MfaCode'>): ReactElement {
  const {challengeId, mfaMethod} = route.params;
  const [isRecovery, setIsRecovery] = useState(false);
  const verifyCode = useVerifyMfaCode();
  const {control, handleSubmit, reset} = useForm({defaultValues: {mfaCode: ''}});
  const submitForm = handleSubmit(({mfaCode}) => verifyCode.mutate({challengeId, mfaCode}));
  const codeType = isRecovery ? 'recovery' : mfaMethod;
  const isExpired = hasErrorCode(verifyCode.error, 'challenge_expired');

  function toggleRecovery(): void {
    reset();
    verifyCode.reset();
    setIsRecovery(!isRecovery);
  }

  return (
    <SignInLayout title="Enter your code" message={INSTRUCTIONS[codeType]} onBack={navigation.goBack}>
      {/* The key remounts the field, so that it takes the focus with the other keyboard. */}
      <FormTextField
        key={String(isRecovery)}
        {...(isRecovery ? LETTER_CODE_INPUT_PROPS : DIGIT_CODE_INPUT_PROPS)}
        control={control}
        name="mfaCode"
        rule={createRequiredRule('Enter the code.')}
        variant="underlined"
        label={isRecovery ? 'Recovery code' : 'Verification code'}
        hint={MISSING_CODE_HINTS[codeType]}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={verifyCode.error} />
      {isExpired ? (
        <SignInButton label="Start again" onPress={navigation.goBack} />
      ) : (
        <SignInButton label="Verify" isLoading={verifyCode.isPending} onPress={submitForm} />
      )}
      {mfaMethod === 'totp' && !isExpired && (
        <SignInLink label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'} onPress={toggleRecovery} />
      )}
    </SignInLayout>
  );
}
