import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {hasErrorCode, hasFieldError} from '../../../../api/ApiError';
import type {NewUser} from '../../../../api/generated';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import FieldFrame from '../../../../components/forms/FieldFrame';
import FormTextField from '../../../../components/forms/FormTextField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import {useSaveUser} from '../../../../hooks/queries/managedUsers';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../../types/navigation';
import {createRequiredRule, validateEmail} from '../../../../utils/fieldRules';
import RoleChoices from './RoleChoices';

const EMPTY_USER: NewUser = {name: '', email: '', role: 'member'};

export default function UserEditorScreen({navigation, route}: RootScreenProps<'UserEditor'>): ReactElement {
  const {user} = route.params;
  const saveUser = useSaveUser(user);
  const {control, handleSubmit, markSaved, setError, setFocus} = useEditorForm<NewUser>(user ?? EMPTY_USER);

  function closeEditor(): void {
    markSaved();
    navigation.goBack();
  }

  function showEmailError(error: unknown): void {
    if (hasFieldError(error, 'email')) {
      const message = hasErrorCode(error, 'conflict')
        ? 'Someone in your organisation already has this address.'
        : 'This is not a valid e-mail address.';
      setError('email', {message}, {shouldFocus: true});
    }
  }

  const submitForm = handleSubmit(values => saveUser.mutate(values, {onSuccess: closeEditor, onError: showEmailError}));

  return (
    <ScreenLayout title={user ? 'Edit user' : 'Add a person'} offlineNote={RECONNECT_NOTE}>
      <ScrollContent isForm>
        <FormTextField
          control={control}
          name="name"
          rule={createRequiredRule('Enter their name.')}
          label="Name"
          isRequired
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          rule={validateEmail}
          label="E-mail address"
          hint="They sign in with this address, and their codes go to it."
          isRequired
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {!user && (
          <FieldFrame label="Role">
            <Controller
              control={control}
              name="role"
              render={({field}) => (
                <RoleChoices
                  className="rounded-xl border border-control-outline bg-surface"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldFrame>
        )}
        {!hasFieldError(saveUser.error, 'email') && <ErrorNotice error={saveUser.error} />}
        <Button
          label={user ? 'Save changes' : 'Send invitation'}
          needsConnection
          isLoading={saveUser.isPending}
          onPress={submitForm}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
