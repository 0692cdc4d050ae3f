import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {UserReference, Workspace} from '../../../api/generated';
import ErrorNotice from '../../../components/forms/ErrorNotice';
import FormTextField from '../../../components/forms/FormTextField';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import UsersField from '../../../components/forms/UsersField';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import WorkspaceField from '../../../components/workspaces/WorkspaceField';
import {useCreateChannel} from '../../../hooks/queries/chat';
import {useClientId} from '../../../hooks/useClientId';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {createRequiredRule} from '../../../utils/fieldRules';

interface ChannelForm {
  name: string;
  workspaceId: string;
  members: UserReference[];
}

interface NewChannelFormProps {
  initialWorkspaceId: string;
  onCreated: (channelId: string) => void;
}

export default function NewChannelForm({initialWorkspaceId, onCreated}: NewChannelFormProps): ReactElement {
  const user = useCurrentUser();
  const {clientId, renewClientId} = useClientId();
  const createChannel = useCreateChannel();
  const {control, handleSubmit, markSaved} = useEditorForm<ChannelForm>({
    name: '',
    workspaceId: initialWorkspaceId,
    members: [],
  });
  const workspaceField = useController({control, name: 'workspaceId'}).field;
  const membersField = useController({control, name: 'members'}).field;

  function changeWorkspace(workspace: Workspace): void {
    workspaceField.onChange(workspace.id);
    membersField.onChange([]);
    // A channel that an earlier submission created cannot move to this workspace.
    renewClientId();
  }

  function enterChannel(channelId: string): void {
    markSaved();
    onCreated(channelId);
  }

  const submitForm = handleSubmit(({members, ...fields}) =>
    createChannel.mutate({...fields, clientId, memberIds: members.map(member => member.id)}, {onSuccess: enterChannel}),
  );

  return (
    <ScrollContent isForm>
      <FormTextField
        control={control}
        name="name"
        rule={createRequiredRule('Enter a name.')}
        label="Name"
        isRequired
        icon="pound"
        placeholder="Such as launch"
        autoCapitalize="none"
      />
      <WorkspaceField
        hint="Only people in this workspace can be added."
        value={workspaceField.value}
        onChange={changeWorkspace}
      />
      <UsersField
        label="Members"
        hint="Only members can read a channel. You join automatically."
        filter={{workspaceId: workspaceField.value}}
        excludedIds={[user.id]}
        value={membersField.value}
        onChange={membersField.onChange}
      />
      <ErrorNotice error={createChannel.error} />
      <Button label="Create channel" needsConnection isLoading={createChannel.isPending} onPress={submitForm} />
    </ScrollContent>
  );
}
