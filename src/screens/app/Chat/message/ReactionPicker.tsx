import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {ReactionType, type Message} from '../../../../api/generated';
import IconDisc from '../../../../components/primitives/IconDisc';
import Text from '../../../../components/primitives/Text';
import {useSetReaction} from '../../../../hooks/queries/messages';
import {useCloseSheet} from '../../../../hooks/useCloseSheet';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {NEEDS_CONNECTION_LABEL, useIsOnline} from '../../../../hooks/useIsOnline';
import {mergeClasses} from '../../../../utils/mergeClasses';
import {hasReacted, REACTION_STYLES} from './reactions';
import ReactionSummary from './ReactionSummary';

interface ReactionPickerProps {
  message: Message;
}

export default function ReactionPicker({message}: ReactionPickerProps): ReactElement {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const closeSheet = useCloseSheet();
  const setReaction = useSetReaction(message.id);

  function renderReaction(type: ReactionType): ReactElement {
    const {label, icon, tone} = REACTION_STYLES[type];
    const isActive = hasReacted(message, type, user.id);
    return (
      <Pressable
        key={type}
        role="checkbox"
        aria-label={label}
        aria-checked={isActive}
        disabled={!isOnline}
        onPress={() => {
          setReaction.mutate({type, isActive: !isActive});
          closeSheet();
        }}
        className={mergeClasses(
          'rounded-full border-2 active:opacity-60',
          isActive ? 'border-selection' : 'border-transparent',
          !isOnline && 'opacity-40',
        )}>
        <IconDisc icon={icon} tone={tone} size={44} />
      </Pressable>
    );
  }

  return (
    <View className="gap-1 border-b border-divider pb-3 pt-1">
      <View className="flex-row justify-between">{Object.values(ReactionType).map(renderReaction)}</View>
      {!isOnline && (
        <Text variant="caption" className="text-center">
          {NEEDS_CONNECTION_LABEL}
        </Text>
      )}
      {message.reactions.length > 0 && <ReactionSummary message={message} />}
    </View>
  );
}
