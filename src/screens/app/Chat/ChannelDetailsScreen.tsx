import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SectionTitle from '../../../components/primitives/SectionTitle';
import QueryList from '../../../components/states/QueryList';
import {useChannelMembers} from '../../../hooks/queries/chat';
import type {RootScreenProps} from '../../../types/navigation';
import {describeChannel} from '../../../utils/chatLabels';
import ChannelMemberRow from './ChannelMemberRow';
import ChannelSettings from './ChannelSettings';
import ChannelView from './ChannelView';

export default function ChannelDetailsScreen({route, navigation}: RootScreenProps<'ChannelDetails'>): ReactElement {
  const {channelId} = route.params;
  const membersQuery = useChannelMembers(channelId);
  return (
    <ScreenLayout isNarrow title="Channel details">
      <ChannelView channelId={channelId}>
        {channel => (
          <QueryList
            query={membersQuery}
            header={
              <>
                <ChannelSettings channel={channel} onLeft={() => navigation.popToTop()} />
                <SectionTitle>{describeChannel(channel)}</SectionTitle>
              </>
            }
            emptyState={null}
            renderItem={member => <ChannelMemberRow channel={channel} member={member} />}
          />
        )}
      </ChannelView>
    </ScreenLayout>
  );
}
