import type {ReactElement, ReactNode} from 'react';
import type {Channel} from '../../../api/generated';
import QueryView from '../../../components/states/QueryView';
import UnavailableState from '../../../components/states/UnavailableState';
import {useChannel} from '../../../hooks/queries/chat';

const NOT_A_MEMBER_STATE = <UnavailableState message="You are not a member of this conversation." />;

interface ChannelViewProps {
  channelId: string;
  skeleton?: ReactElement;
  children: (channel: Channel) => ReactNode;
}

/** Renders content that needs a channel, or the reason why the user cannot see it. */
export default function ChannelView({channelId, skeleton, children}: ChannelViewProps): ReactElement {
  const {data, error, isFetchedAfterMount, refetch} = useChannel(channelId);
  // A channel that is missing from the cached list may be new, so only a completed fetch rules it out.
  const isUnconfirmed = data === null && (!isFetchedAfterMount || error !== null);
  return (
    <QueryView query={{data: isUnconfirmed ? undefined : data, error, refetch}} skeleton={skeleton}>
      {channel => (channel ? children(channel) : NOT_A_MEMBER_STATE)}
    </QueryView>
  );
}
