import {useState, type ReactElement} from 'react';
import type {Document, UserReference} from '../../../../api/generated';
import TextField from '../../../../components/forms/TextField';
import MentionSuggestions from '../../../../components/mentions/MentionSuggestions';
import Button from '../../../../components/primitives/Button';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCloseSheet} from '../../../../hooks/useCloseSheet';
import {saveCommentDraft, useCommentDraftStore} from '../../../../stores/useCommentDraftStore';
import {validateOptionalText} from '../../../../utils/fieldRules';
import {findMentionQuery, insertMention} from '../../../../utils/mentions';
import {useMentionSuggestions} from './useMentionSuggestions';

interface CommentSheetProps {
  document: Document;
}

/** The text is saved as a draft while it is typed, so closing the sheet loses nothing. */
export default function CommentSheet({document}: CommentSheetProps): ReactElement {
  const {comments} = useAppServices();
  const closeSheet = useCloseSheet();
  const {text = '', pickedUsers = []} = useCommentDraftStore(state => state[document.id]) ?? {};
  // Measured from the end, the caret stays right between a text change and the selection event that follows it.
  const [trailingLength, setTrailingLength] = useState(0);
  const mentionQuery = findMentionQuery(text, text.length - trailingLength);
  const suggestedUsers = useMentionSuggestions(document.id, mentionQuery?.query);
  const errorMessage = validateOptionalText(text);

  function pickUser(user: UserReference): void {
    if (mentionQuery) {
      saveCommentDraft(document.id, {
        text: insertMention(text, mentionQuery, user),
        pickedUsers: [...pickedUsers, user],
      });
    }
  }

  function postComment(): void {
    comments.enqueueComment(document, {text, pickedUsers});
    closeSheet();
  }

  return (
    <BottomSheet
      footer={
        <Button
          label="Post comment"
          isDisabled={text.trim() === '' || errorMessage !== undefined}
          onPress={postComment}
        />
      }>
      <MentionSuggestions users={suggestedUsers} onPick={pickUser} />
      <TextField
        label="Your comment"
        placeholder="Type @ to tag a colleague"
        hint="Everyone who can open this document can read it."
        errorMessage={errorMessage}
        multiline
        autoFocus
        value={text}
        onChangeText={newText => saveCommentDraft(document.id, {text: newText, pickedUsers})}
        onSelectionChange={({nativeEvent}) => setTrailingLength(Math.max(0, text.length - nativeEvent.selection.end))}
      />
    </BottomSheet>
  );
}
