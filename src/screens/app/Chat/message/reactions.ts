import type {Message, ReactionType} from '../../../../api/generated';
import type {IconName} from '../../../../components/primitives/Icon';
import type {Tone} from '../../../../components/primitives/tones';

export const REACTION_STYLES: Record<ReactionType, {label: string; icon: IconName; tone: Tone}> = {
  like: {label: 'Like', icon: 'thumb-up', tone: 'accent'},
  love: {label: 'Love', icon: 'heart', tone: 'danger'},
  laugh: {label: 'Laugh', icon: 'emoticon-excited', tone: 'warning'},
  celebrate: {label: 'Celebrate', icon: 'party-popper', tone: 'warning'},
  seen: {label: 'Seen', icon: 'eye', tone: 'accent'},
  done: {label: 'Done', icon: 'check-bold', tone: 'success'},
};

export function hasReacted({reactions}: Message, type: ReactionType, userId: string): boolean {
  return reactions.some(reaction => reaction.type === type && reaction.userIds.includes(userId));
}
