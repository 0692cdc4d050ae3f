import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ERROR_MESSAGES} from '../../../../api/errorMessages';
import MentionText from '../../../../components/mentions/MentionText';
import {useLinkActions} from '../../../../components/mentions/useLinkActions';
import Avatar from '../../../../components/primitives/Avatar';
import IconButton from '../../../../components/primitives/IconButton';
import Text from '../../../../components/primitives/Text';
import DiscardChangeSheet from '../../../../components/records/DiscardChangeSheet';
import ActionMenuSheet from '../../../../components/sheets/ActionMenuSheet';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useDeleteComment, type ListedComment} from '../../../../hooks/queries/documentComments';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatDayAndTime} from '../../../../utils/dates';
import SendFailure from '../SendFailure';

const STATUS_LABELS = {pending: 'Pending', failed: 'Not sent'};

interface CommentRowProps {
  comment: ListedComment;
}

export default function CommentRow({comment}: CommentRowProps): ReactElement {
  const {id, clientId, authorName, body, outboxEntry} = comment;
  const {outbox} = useAppServices();
  const deleteComment = useDeleteComment(comment.documentId);
  const canDelete = useCurrentUser().id === comment.authorId && body !== '';
  const linkActions = useLinkActions(body);

  function confirmDeletion(): void {
    openSheet(
      outboxEntry ? (
        <DiscardChangeSheet entry={outboxEntry} noun="comment" />
      ) : (
        <ConfirmActionSheet
          icon="trash-can-outline"
          isDestructive
          needsConnection
          title="Delete this comment?"
          message="It will be removed for everyone. This can't be undone."
          confirmLabel="Delete comment"
          onConfirm={() => deleteComment.mutateAsync(id)}
        />
      ),
    );
  }

  return (
    <View className="flex-row items-start pl-3.5">
      <View className="flex-1 flex-row gap-3 py-3 pr-3.5">
        <Avatar name={authorName} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="rowTitle" numberOfLines={2} className="max-w-full">
              {authorName}
            </Text>
            <Text variant="caption">
              {outboxEntry ? STATUS_LABELS[outboxEntry.status] : formatDayAndTime(comment.createdAt)}
            </Text>
          </View>
          {body === '' ? (
            <Text className="text-foreground-muted">This comment was deleted.</Text>
          ) : (
            <MentionText text={body} mentionedUsers={comment.mentionedUsers} />
          )}
          {outboxEntry?.errorCode && (
            <SendFailure
              message={ERROR_MESSAGES[outboxEntry.errorCode]}
              action={{label: 'Retry', onPress: () => outbox.retryEntry(clientId)}}
            />
          )}
        </View>
      </View>
      <View>
        {canDelete && <IconButton icon="trash-can-outline" label="Delete your comment" onPress={confirmDeletion} />}
        {linkActions.length > 0 && (
          <IconButton
            icon="link-variant"
            label="Links in this comment"
            onPress={() => openSheet(<ActionMenuSheet actions={linkActions} />)}
          />
        )}
      </View>
    </View>
  );
}
