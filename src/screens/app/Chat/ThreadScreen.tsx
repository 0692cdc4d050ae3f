import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {useChannel} from '../../../hooks/queries/chat';
import type {RootScreenProps} from '../../../types/navigation';
import {CHAT_OFFLINE_NOTE, describeChannel, formatChannelName} from '../../../utils/chatLabels';
import ChannelDetailsButton from './ChannelDetailsButton';
import ChannelView from './ChannelView';
import Conversation from './Conversation';
import ThreadSkeleton from './thread/ThreadSkeleton';

export default function ThreadScreen({route}: RootScreenProps<'Thread'>): ReactElement {
  const {channelId, aroundSequence} = route.params;
  const channel = useChannel(channelId).data;
  return (
    <ScreenLayout
      title={channel ? formatChannelName(channel) : 'Conversation'}
      subtitle={channel ? describeChannel(channel) : undefined}
      actions={channel && <ChannelDetailsButton channel={channel} color="on-brand" />}
      offlineNote={CHAT_OFFLINE_NOTE}>
      <ChannelView key={`${channelId}:${aroundSequence}`} channelId={channelId} skeleton={<ThreadSkeleton />}>
        {loadedChannel => <Conversation channel={loadedChannel} initialSequence={aroundSequence} />}
      </ChannelView>
    </ScreenLayout>
  );
}
