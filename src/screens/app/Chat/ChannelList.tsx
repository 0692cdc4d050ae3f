import {useState, type ReactElement} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Channel} from '../../../api/generated';
import SearchField from '../../../components/forms/SearchField';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useChannels} from '../../../hooks/queries/chat';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {useOutboxEntries} from '../../../hooks/useOutboxEntries';
import {MESSAGE_KIND} from '../../../services/chat/outboxKinds';
import {useDraftAttachmentStore} from '../../../stores/useDraftAttachmentStore';
import {useDraftStore} from '../../../stores/useDraftStore';
import {normalizeForSearch} from '../../../utils/text';
import ChannelRow from './ChannelRow';

interface ChannelListProps {
  selectedId: string | undefined;
  onOpenChannel: (channelId: string) => void;
  onStartConversation: () => void;
}

export default function ChannelList({selectedId, onOpenChannel, onStartConversation}: ChannelListProps): ReactElement {
  const [query, setQuery] = useState('');
  const channelsQuery = useChannels();
  const workspaces = useJoinedWorkspaces();
  const draftChannelIds = useDraftStore(useShallow(drafts => Object.keys(drafts).filter(id => drafts[id]?.text)));
  const draftAttachments = useDraftAttachmentStore();
  const unsentChannelIds = useOutboxEntries(MESSAGE_KIND).map(entry => entry.payload.channelId);
  const startedIds = [selectedId, ...draftChannelIds, ...unsentChannelIds];
  // A direct channel exists once either member has opened it, but is listed only once something is written.
  const channels = channelsQuery.data
    ?.filter(
      ({id, kind, lastMessage}) => kind === 'channel' || lastMessage || startedIds.includes(id) || draftAttachments[id],
    )
    .filter(({name}) => normalizeForSearch(name).includes(normalizeForSearch(query)));

  function getDistinguishingWorkspaceName({name, workspaceId}: Channel): string | undefined {
    const isAmbiguous = channels?.some(channel => channel.name === name && channel.workspaceId !== workspaceId);
    return isAmbiguous ? workspaces.find(({id}) => id === workspaceId)?.name : undefined;
  }

  const emptyState = query ? (
    <EmptyState icon="magnify" title="No matches" message="Try another name." />
  ) : (
    <EmptyState
      icon="message-text-outline"
      title="No conversations yet"
      message="Channels and direct messages appear here."
      action={{label: 'Start a conversation', icon: 'plus', needsConnection: true, onPress: onStartConversation}}
    />
  );
  return (
    <QueryList
      query={{data: channels, error: channelsQuery.error, refetch: channelsQuery.refetch}}
      header={<SearchField label="Find a conversation" onSearch={setQuery} />}
      emptyState={emptyState}
      renderItem={channel => (
        <ChannelRow
          channel={channel}
          workspaceName={getDistinguishingWorkspaceName(channel)}
          isSelected={channel.id === selectedId}
          onPress={() => onOpenChannel(channel.id)}
        />
      )}
    />
  );
}
