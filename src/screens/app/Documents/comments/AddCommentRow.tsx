import type {ReactElement} from 'react';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import Text from '../../../../components/primitives/Text';
import {useCommentDraftStore} from '../../../../stores/useCommentDraftStore';

interface AddCommentRowProps {
  documentId: string;
  onPress: () => void;
}

export default function AddCommentRow({documentId, onPress}: AddCommentRowProps): ReactElement {
  const draftText = useCommentDraftStore(state => state[documentId]?.text);
  return (
    <RowGroup>
      <ListRow title="Add a comment" leading={<IconDisc icon="comment-plus-outline" />} onPress={onPress}>
        <Text variant="caption" numberOfLines={2}>
          {draftText ? `Draft: ${draftText}` : 'Type @ to tag a colleague'}
        </Text>
      </ListRow>
    </RowGroup>
  );
}
