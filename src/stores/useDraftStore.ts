import {create} from 'zustand';
import type {Message, MessageSummary, UserReference} from '../api/generated';

export interface Draft {
  text: string;
  /** The users picked from the suggestions, which tells namesakes apart. */
  pickedUsers: UserReference[];
  replyTo: MessageSummary | null;
  /** Set while `text` replaces that of a sent message. `previousDraft` returns afterwards. */
  edit: {messageId: string; originalText: string; previousDraft: Draft} | null;
}

export const EMPTY_DRAFT: Draft = {text: '', pickedUsers: [], replyTo: null, edit: null};

/** The composer's content, by channel id. */
export const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

export function getDraft(channelId: string): Draft {
  return useDraftStore.getState()[channelId] ?? EMPTY_DRAFT;
}

function getNewMessageDraft(channelId: string): Draft {
  const draft = getDraft(channelId);
  return draft.edit?.previousDraft ?? draft;
}

export function updateDraft(channelId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({[channelId]: {...getDraft(channelId), ...changes}});
}

/** Empties the composer or, after an edit, restores what it held before. */
export function finishDraft(channelId: string): void {
  useDraftStore.setState({[channelId]: getDraft(channelId).edit?.previousDraft});
}

export function startReply(channelId: string, replyTo: MessageSummary): void {
  updateDraft(channelId, {...getNewMessageDraft(channelId), replyTo});
}

export function startEdit({id: messageId, channelId, body, mentionedUsers}: Message): void {
  const edit = {messageId, originalText: body, previousDraft: getNewMessageDraft(channelId)};
  updateDraft(channelId, {text: body, pickedUsers: mentionedUsers, replyTo: null, edit});
}

/** Ends the edit of a saved message, unless the user has already moved on to another draft. */
export function finishEdit({id, channelId}: Message): void {
  if (getDraft(channelId).edit?.messageId === id) {
    finishDraft(channelId);
  }
}
