import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Message} from '../../../../api/generated';
import StatusChip from '../../../../components/primitives/StatusChip';
import {useSetReaction} from '../../../../hooks/queries/messages';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {formatCount} from '../../../../utils/text';
import {hasReacted, REACTION_STYLES} from './reactions';

interface ReactionChipsProps {
  message: Message;
}

export default function ReactionChips({message}: ReactionChipsProps): ReactElement {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const setReaction = useSetReaction(message.id);
  return (
    // The negative margin lets the touch targets be taller than the chips.
    <View className="-my-2 flex-row flex-wrap gap-x-1.5" style={{pointerEvents: 'box-none'}}>
      {message.reactions.map(({type, userIds}) => {
        const {label, icon, tone} = REACTION_STYLES[type];
        const isActive = hasReacted(message, type, user.id);
        return (
          <Pressable
            key={type}
            role="checkbox"
            aria-label={`${label}, ${formatCount(userIds.length, 'reaction')}`}
            aria-checked={isActive}
            disabled={!isOnline}
            onPress={() => setReaction.mutate({type, isActive: !isActive})}
            className="min-h-12 min-w-12 justify-center active:opacity-60">
            <StatusChip
              label={String(userIds.length)}
              icon={icon}
              tone={tone}
              className={isActive ? 'border border-selection' : 'border border-surface'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
