import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Linking, View} from 'react-native';
import {getErrorMessage} from '../../../../api/errorMessages';
import type {AuthenticatorKey} from '../../../../api/generated';
import FormTextField from '../../../../components/forms/FormTextField';
import {DIGIT_CODE_INPUT_PROPS} from '../../../../components/forms/secretInputProps';
import Button from '../../../../components/primitives/Button';
import Card from '../../../../components/primitives/Card';
import IconButton from '../../../../components/primitives/IconButton';
import Text from '../../../../components/primitives/Text';
import {useConfirmAuthenticator} from '../../../../hooks/queries/account';
import {useNativeServices} from '../../../../hooks/useAppServices';
import {useCopyText} from '../../../../hooks/useCopyText';
import {createRequiredRule} from '../../../../utils/fieldRules';

interface AuthenticatorEnrolmentProps {
  authenticatorKey: AuthenticatorKey;
  onConfirmed: (recoveryCodes: string[]) => void;
}

export default function AuthenticatorEnrolment({
  authenticatorKey: {secret, otpauthUrl},
  onConfirmed,
}: AuthenticatorEnrolmentProps): ReactElement {
  const {toast} = useNativeServices();
  const copyText = useCopyText();
  const confirmAuthenticator = useConfirmAuthenticator();
  const {control, handleSubmit, setError} = useForm({defaultValues: {mfaCode: ''}});

  const submitForm = handleSubmit(values =>
    confirmAuthenticator.mutate(values, {
      onSuccess: ({recoveryCodes}) => onConfirmed(recoveryCodes),
      onError: error => setError('mfaCode', {message: getErrorMessage(error)}),
    }),
  );

  function openAuthenticatorApp(): void {
    Linking.openURL(otpauthUrl).catch(() =>
      toast.showMessage('No authenticator app was found. Install one, or copy the key.'),
    );
  }

  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="sectionTitle">
          1. Add Portico to your app
        </Text>
        <Button variant="secondary" icon="open-in-new" label="Open authenticator app" onPress={openAuthenticatorApp} />
        <Text className="text-foreground-muted">Or enter this key in the app yourself:</Text>
        <View className="flex-row items-center rounded-xl border border-divider py-2.5 pl-3.5">
          <View className="flex-1 flex-row flex-wrap">
            {secret.match(/.{4}/g)?.map((group, index) => (
              <Text key={index} variant="cardTitle" className="min-w-[25%] pr-2">
                {group}
              </Text>
            ))}
          </View>
          <IconButton icon="content-copy" label="Copy key" color="accent" onPress={() => copyText(secret)} />
        </View>
      </Card>
      <Card className="gap-3">
        <Text role="heading" variant="sectionTitle">
          2. Confirm that it works
        </Text>
        <FormTextField
          {...DIGIT_CODE_INPUT_PROPS}
          control={control}
          name="mfaCode"
          rule={createRequiredRule('Enter the code.')}
          label="Code from the app"
          hint="The six digits that the app now shows for Portico."
          onSubmitEditing={() => submitForm()}
        />
        <Button label="Confirm" needsConnection isLoading={confirmAuthenticator.isPending} onPress={submitForm} />
      </Card>
    </>
  );
}
