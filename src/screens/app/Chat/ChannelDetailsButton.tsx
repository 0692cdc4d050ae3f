import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Channel} from '../../../api/generated';
import IconButton from '../../../components/primitives/IconButton';
import type {ColorToken} from '../../../config/theme';

interface ChannelDetailsButtonProps {
  channel: Channel;
  color?: ColorToken;
}

export default function ChannelDetailsButton({channel, color}: ChannelDetailsButtonProps): ReactElement | null {
  const navigation = useNavigation();
  if (channel.kind === 'direct') {
    return null;
  }
  return (
    <IconButton
      icon="information-outline"
      label="Channel details"
      color={color}
      onPress={() => navigation.navigate('ChannelDetails', {channelId: channel.id})}
    />
  );
}
