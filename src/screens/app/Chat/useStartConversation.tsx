import {useNavigation} from '@react-navigation/native';
import ActionMenuSheet, {type MenuAction} from '../../../components/sheets/ActionMenuSheet';
import UserPickerSheet from '../../../components/sheets/UserPickerSheet';
import {useOpenDirectChannel} from '../../../hooks/queries/chat';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {openSheet} from '../../../stores/useSheetStore';

/** Returns a function that opens the directory. Someone who may create a channel first chooses between the two. */
export function useStartConversation(openChannel: (channelId: string) => void): () => void {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openDirectChannel = useOpenDirectChannel();

  function openDirectory(): void {
    openSheet(
      <UserPickerSheet
        title="New direct message"
        excludedIds={[user.id]}
        onPick={({id}) => openDirectChannel.mutate(id, {onSuccess: channel => openChannel(channel.id)})}
      />,
    );
  }

  const actions: MenuAction[] = [
    {
      icon: 'account-outline',
      label: 'Direct message',
      caption: 'Write to one colleague',
      needsConnection: true,
      onPress: openDirectory,
    },
    {
      icon: 'pound',
      label: 'Channel',
      caption: 'Bring a team or a project together',
      needsConnection: true,
      onPress: () => navigation.navigate('NewChannel'),
    },
  ];
  return user.capabilities.canCreateChannel
    ? () => openSheet(<ActionMenuSheet title="New conversation" actions={actions} />)
    : openDirectory;
}
