import type {NotificationKind} from '../../../api/generated';
import type {IconName} from '../../../components/primitives/Icon';
import type {Tone} from '../../../components/primitives/tones';

export const KIND_STYLES: Record<NotificationKind, {label: string; icon: IconName; tone: Tone}> = {
  mention: {label: 'Mentions', icon: 'at', tone: 'accent'},
  task: {label: 'Tasks', icon: 'checkbox-marked-circle-outline', tone: 'accent'},
  approval: {label: 'Approvals', icon: 'stamper', tone: 'warning'},
  share: {label: 'Shared documents', icon: 'share-variant', tone: 'accent'},
  event: {label: 'Events', icon: 'calendar-month-outline', tone: 'success'},
};
