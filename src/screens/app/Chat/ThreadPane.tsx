import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../../../components/primitives/Text';
import {describeChannel} from '../../../utils/chatLabels';
import ChannelAvatar from './ChannelAvatar';
import ChannelDetailsButton from './ChannelDetailsButton';
import ChannelView from './ChannelView';
import Conversation from './Conversation';
import ThreadSkeleton from './thread/ThreadSkeleton';

interface ThreadPaneProps {
  channelId: string;
  /** The message to open at. */
  initialSequence?: number;
}

/** The thread beside a list on a tablet. */
export default function ThreadPane({channelId, initialSequence}: ThreadPaneProps): ReactElement {
  return (
    <ChannelView channelId={channelId} skeleton={<ThreadSkeleton />}>
      {channel => (
        <>
          <View className="min-h-16 flex-row items-center gap-3 border-b border-divider bg-surface py-1.5 pl-3.5 pr-1">
            <ChannelAvatar channel={channel} />
            <View className="flex-1">
              <Text role="heading" variant="sectionTitle" numberOfLines={1}>
                {channel.name}
              </Text>
              <Text variant="caption">{describeChannel(channel)}</Text>
            </View>
            <ChannelDetailsButton channel={channel} />
          </View>
          <Conversation channel={channel} initialSequence={initialSequence} />
        </>
      )}
    </ChannelView>
  );
}
