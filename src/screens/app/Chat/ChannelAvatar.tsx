import type {ReactElement} from 'react';
import type {Channel} from '../../../api/generated';
import Avatar from '../../../components/primitives/Avatar';
import IconDisc from '../../../components/primitives/IconDisc';

interface ChannelAvatarProps {
  channel: Channel;
  size?: number;
}

export default function ChannelAvatar({channel, size = 42}: ChannelAvatarProps): ReactElement {
  return channel.kind === 'direct' ? (
    <Avatar name={channel.name} size={size} />
  ) : (
    <IconDisc isSquare icon="pound" size={size} />
  );
}
