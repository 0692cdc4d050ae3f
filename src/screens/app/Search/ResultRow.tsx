import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SearchResult} from '../../../api/generated';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import Avatar from '../../../components/primitives/Avatar';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import StatusChip, {type StatusChipProps} from '../../../components/primitives/StatusChip';
import Text from '../../../components/primitives/Text';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {formatResultCaption, getStatusChip} from './resultLabels';
import TextWithMatches from './TextWithMatches';

function renderIcon({targetType, title}: SearchResult): ReactElement {
  switch (targetType) {
    case 'user':
    case 'message':
      return <Avatar name={title} />;
    case 'document':
      return <FileTypeDisc name={title} />;
    case 'task':
      return <IconDisc icon="checkbox-marked-circle-outline" />;
    case 'event':
      return <IconDisc isSquare icon="calendar-clock" tone="success" />;
    case 'purchase_order':
      return <IconDisc icon="stamper" tone="warning" />;
  }
}

interface ResultRowProps {
  result: SearchResult;
  isSelected: boolean;
  onPress: () => void;
}

export default function ResultRow({result, isSelected, onPress}: ResultRowProps): ReactElement {
  const isUser = result.targetType === 'user';
  const isCurrentUser = useCurrentUser().id === result.id && isUser;
  const maxLineCount = useIsLargeText() ? 4 : 2;
  const caption = formatResultCaption(result);
  const statusChip = getStatusChip(result);
  const userChip: StatusChipProps = isCurrentUser
    ? {label: 'You', tone: 'neutral'}
    : {label: 'Message', tone: 'accent', icon: 'message-text-outline'};
  return (
    <ListRow
      title={<TextWithMatches text={result.title} ranges={result.titleMatches} />}
      leading={renderIcon(result)}
      status={isUser && userChip}
      isSelected={isSelected}
      onPress={isCurrentUser ? undefined : onPress}>
      {result.snippet ? (
        <Text
          variant={isUser ? 'caption' : 'body'}
          numberOfLines={isUser || result.snippetMatches.length === 0 ? 1 : maxLineCount}
          className="text-foreground-muted">
          <TextWithMatches text={result.snippet} ranges={result.snippetMatches} />
        </Text>
      ) : null}
      {caption && (
        <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" numberOfLines={maxLineCount} className="shrink">
            {caption}
          </Text>
          {statusChip && <StatusChip {...statusChip} className="py-0.5" />}
        </View>
      )}
    </ListRow>
  );
}
