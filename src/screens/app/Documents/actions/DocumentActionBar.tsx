import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {Document} from '../../../../api/generated';
import Card from '../../../../components/primitives/Card';
import IconDisc from '../../../../components/primitives/IconDisc';
import Text from '../../../../components/primitives/Text';
import type {MenuAction} from '../../../../components/sheets/ActionMenuSheet';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {NEEDS_CONNECTION_LABEL, useIsConnectionMissing} from '../../../../hooks/useIsOnline';
import {mergeClasses} from '../../../../utils/mergeClasses';
import {useDocumentActions} from './useDocumentActions';

function ActionButton({icon, label, onPress, isDestructive, needsConnection}: MenuAction): ReactElement {
  const isConnectionMissing = useIsConnectionMissing(needsConnection);
  const isLargeText = useIsLargeText();
  const tone = isDestructive ? 'danger' : 'accent';
  return (
    <Pressable
      role="button"
      disabled={isConnectionMissing}
      onPress={() => onPress()}
      className={mergeClasses('grow items-center px-1 py-1.5 active:opacity-60', isLargeText ? 'w-1/2' : 'min-w-16')}>
      <IconDisc icon={icon} tone={isConnectionMissing ? 'neutral' : tone} />
      <Text variant="caption" className={mergeClasses('mt-1 font-semibold', !isConnectionMissing && 'text-foreground')}>
        {label}
      </Text>
      {isConnectionMissing && (
        <Text variant="caption" className="text-center">
          {NEEDS_CONNECTION_LABEL.replace(' ', '\n')}
        </Text>
      )}
    </Pressable>
  );
}

interface DocumentActionBarProps {
  document: Document;
  onComment: () => void;
  onDeleted: () => void;
}

/** Up to four actions, the most useful for the user's level. The menu has the rest. */
export default function DocumentActionBar({document, onComment, onDeleted}: DocumentActionBarProps): ReactElement {
  const {share, newVersion, permissions, download, deletion} = useDocumentActions(document, onDeleted);
  const comment: MenuAction | false = document.capabilities.canComment && {
    label: 'Comment',
    icon: 'comment-outline',
    onPress: onComment,
  };
  const actions = [share, newVersion, permissions || download, deletion || comment].filter(action => action !== false);
  return (
    <Card className="flex-row flex-wrap p-1.5">
      {actions.map(action => (
        <ActionButton key={action.label} {...action} />
      ))}
    </Card>
  );
}
