import type {ReactElement} from 'react';
import {hasErrorCode} from '../../../api/ApiError';
import ErrorNotice from '../../../components/forms/ErrorNotice';
import FormTextField from '../../../components/forms/FormTextField';
import {PASSWORD_INPUT_PROPS} from '../../../components/forms/secretInputProps';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import Notice from '../../../components/primitives/Notice';
import {MIN_PASSWORD_LENGTH} from '../../../config/limits';
import {useChangePassword} from '../../../hooks/queries/account';
import {RECONNECT_NOTE} from '../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../types/navigation';
import {createRequiredRule, validateNewPassword} from '../../../utils/fieldRules';

export default function ChangePasswordScreen({navigation}: RootScreenProps<'ChangePassword'>): ReactElement {
  const changePassword = useChangePassword();
  const {control, handleSubmit, setFocus, setError, markSaved} = useEditorForm({currentPassword: '', newPassword: ''});

  const submitForm = handleSubmit(passwords =>
    changePassword.mutate(passwords, {
      onSuccess() {
        markSaved();
        navigation.goBack();
      },
      onError(error) {
        if (hasErrorCode(error, 'invalid_credentials')) {
          setError('currentPassword', {message: 'This is not your current password.'}, {shouldFocus: true});
        }
      },
    }),
  );

  return (
    <ScreenLayout title="Change password" offlineNote={RECONNECT_NOTE}>
      <ScrollContent isForm>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="currentPassword"
          rule={createRequiredRule('Enter your current password.')}
          label="Current password"
          isRequired
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="newPassword"
          rule={validateNewPassword}
          label="New password"
          isRequired
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          onSubmitEditing={() => submitForm()}
        />
        <Notice message="You stay signed in here. Your other devices will be signed out." />
        {!hasErrorCode(changePassword.error, 'invalid_credentials') && <ErrorNotice error={changePassword.error} />}
        <Button label="Save password" needsConnection isLoading={changePassword.isPending} onPress={submitForm} />
      </ScrollContent>
    </ScreenLayout>
  );
}
