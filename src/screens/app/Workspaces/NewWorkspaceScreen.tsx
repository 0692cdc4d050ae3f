import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import type {UserReference} from '../../../api/generated';
import ErrorNotice from '../../../components/forms/ErrorNotice';
import FormTextField from '../../../components/forms/FormTextField';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import UsersField from '../../../components/forms/UsersField';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import {useCreateWorkspace} from '../../../hooks/queries/workspaces';
import {useClientId} from '../../../hooks/useClientId';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {selectWorkspace} from '../../../stores/useWorkspaceStore';
import type {RootScreenProps} from '../../../types/navigation';
import {createRequiredRule} from '../../../utils/fieldRules';

interface WorkspaceForm {
  name: string;
  members: UserReference[];
}

export default function NewWorkspaceScreen({navigation}: RootScreenProps<'NewWorkspace'>): ReactElement {
  const user = useCurrentUser();
  const {clientId} = useClientId();
  const createWorkspace = useCreateWorkspace();
  const {control, handleSubmit, markSaved} = useEditorForm<WorkspaceForm>({name: '', members: []});

  function enterWorkspace(workspaceId: string): void {
    selectWorkspace(workspaceId);
    markSaved();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({name, members}) =>
    createWorkspace.mutate({clientId, name, memberIds: members.map(member => member.id)}, {onSuccess: enterWorkspace}),
  );

  return (
    <ScreenLayout title="New workspace">
      <ScrollContent isForm>
        <FormTextField
          control={control}
          name="name"
          rule={createRequiredRule('Enter a name.')}
          label="Name"
          isRequired
          icon="account-group-outline"
          placeholder="Such as Operations"
        />
        <Controller
          control={control}
          name="members"
          render={({field}) => (
            <UsersField
              label="Members"
              hint="You join automatically, and can add people later."
              excludedIds={[user.id]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <ErrorNotice error={createWorkspace.error} />
        <Button label="Create workspace" needsConnection isLoading={createWorkspace.isPending} onPress={submitForm} />
      </ScrollContent>
    </ScreenLayout>
  );
}
