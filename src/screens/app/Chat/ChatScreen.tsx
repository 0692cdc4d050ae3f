import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import SplitLayout from '../../../components/layout/SplitLayout';
import TabScreenLayout from '../../../components/layout/TabScreenLayout';
import FloatingButton from '../../../components/primitives/FloatingButton';
import NoSelectionState from '../../../components/states/NoSelectionState';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {CHAT_OFFLINE_NOTE} from '../../../utils/chatLabels';
import ChannelList from './ChannelList';
import ThreadPane from './ThreadPane';
import {useStartConversation} from './useStartConversation';

export default function ChatScreen(): ReactElement {
  const navigation = useNavigation();
  const {selection: selectedId, openDetail} = useDetailSelection(channelId =>
    navigation.navigate('Thread', {channelId}),
  );
  const startConversation = useStartConversation(openDetail);
  return (
    <TabScreenLayout title="Chat" offlineNote={CHAT_OFFLINE_NOTE}>
      <SplitLayout
        detail={
          selectedId ? (
            <ThreadPane key={selectedId} channelId={selectedId} />
          ) : (
            <NoSelectionState icon="message-text-outline" noun="conversation" />
          )
        }>
        <ChannelList selectedId={selectedId} onOpenChannel={openDetail} onStartConversation={startConversation} />
        <FloatingButton label="New conversation" needsConnection onPress={startConversation} />
      </SplitLayout>
    </TabScreenLayout>
  );
}
