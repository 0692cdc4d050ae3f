import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Channel, UserReference} from '../../../api/generated';
import ErrorNotice from '../../../components/forms/ErrorNotice';
import FormTextField from '../../../components/forms/FormTextField';
import OptionField from '../../../components/forms/OptionField';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import UsersField from '../../../components/forms/UsersField';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import {useCreateChannel} from '../../../hooks/queries/chat';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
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
  const workspaces = useJoinedWorkspaces();
  const createChannel = useCreateChannel();
  const {control, handleSubmit, markSaved} = useEditorForm<ChannelForm>({
    name: '',
    workspaceId: initialWorkspaceId,
    members: [],
  });
  const workspaceField = useController({control, name: 'workspaceId'}).field;
  const membersField = useController({control, name: 'members'}).field;

  function changeWorkspace(workspaceId: string): void {
    if (workspaceId !== workspaceField.value) {
      workspaceField.onChange(workspaceId);
      membersField.onChange([]);
    }
  }

  function enterChannel(channel: Channel): void {
    markSaved();
    onCreated(channel.id);
  }

  const submitForm = handleSubmit(({members, ...fields}) =>
    createChannel.mutate({...fields, memberIds: members.map(member => member.id)}, {onSuccess: enterChannel}),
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
        placeholder="Such as spring-launch"
        autoCapitalize="none"
      />
      <OptionField
        label="Workspace"
        isRequired
        icon="account-group-outline"
        options={workspaces.map(({id, name}) => ({value: id, label: name}))}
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
