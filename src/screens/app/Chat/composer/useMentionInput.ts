import {useState} from 'react';
import type {UserReference} from '../../../../api/generated';
import {useChannelMembers} from '../../../../hooks/queries/chat';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {updateDraft, type Draft} from '../../../../stores/useDraftStore';
import {findMentionedUsers, findMentionQuery, insertMention, suggestUsers} from '../../../../utils/mentions';

interface MentionInput {
  suggestions: UserReference[];
  setCaretIndex(caretIndex: number): void;
  pickUser(user: UserReference): void;
  /** Returns whom the draft tags: the picked users, and members whose whole name was typed. */
  getMentionedUsers(): UserReference[];
}

export function useMentionInput(channelId: string, {text, pickedUsers}: Draft): MentionInput {
  const currentUser = useCurrentUser();
  const [caretIndex, setCaretIndex] = useState<number>();
  const mentionQuery = findMentionQuery(text, caretIndex);
  const {data: members = [], hasNextPage} = useChannelMembers(channelId);
  // The first page is cached, so tagging works offline. Only a larger channel is searched on the server.
  const matchingMembers = useChannelMembers(channelId, hasNextPage ? mentionQuery?.query : '').data ?? members;
  const candidates = matchingMembers.filter(member => member.active && member.id !== currentUser.id);

  return {
    suggestions: mentionQuery ? suggestUsers(candidates, mentionQuery.query) : [],
    setCaretIndex,
    pickUser(user) {
      if (mentionQuery) {
        const stillTaggedUsers = findMentionedUsers(text, pickedUsers);
        updateDraft(channelId, {
          text: insertMention(text, mentionQuery, user),
          pickedUsers: [...stillTaggedUsers, user],
        });
        setCaretIndex(undefined);
      }
    },
    getMentionedUsers() {
      const otherMembers = members.filter(member => !pickedUsers.some(user => user.name === member.name));
      return findMentionedUsers(text, [...pickedUsers, ...otherMembers]).map(({id, name}) => ({id, name}));
    },
  };
}
