import {create} from 'zustand';
import type {UserReference} from '../api/generated';

export interface CommentDraft {
  text: string;
  /** Everyone picked from the suggestions. Those whose tag is still in `text` are notified. */
  pickedUsers: UserReference[];
}

/** The unsent comment on each document, by document id. */
export const useCommentDraftStore = create<Record<string, CommentDraft | undefined>>(() => ({}));

export function saveCommentDraft(documentId: string, draft: CommentDraft | undefined): void {
  useCommentDraftStore.setState({[documentId]: draft?.text ? draft : undefined});
}
