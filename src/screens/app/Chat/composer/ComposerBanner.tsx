import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon, {type IconName} from '../../../../components/primitives/Icon';
import IconButton from '../../../../components/primitives/IconButton';
import Text from '../../../../components/primitives/Text';

interface ComposerBannerProps {
  icon: IconName;
  title: string;
  caption: string;
  closeLabel: string;
  onClose: () => void;
}

/** Shows, above the input, what the draft replies to, replaces or carries. */
export default function ComposerBanner({icon, title, caption, closeLabel, onClose}: ComposerBannerProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-b border-divider pl-3.5 pr-2">
      <Icon name={icon} color="accent" />
      <View className="flex-1 py-1.5">
        <Text variant="caption" numberOfLines={1} className="font-bold text-accent">
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
    </View>
  );
}
