import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';

interface PreviewNoteProps {
  message: string;
}

/** A strip above a viewer that says how the preview differs from the document. */
export default function PreviewNote({message}: PreviewNoteProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 bg-accent-subtle px-3 py-2">
      <Icon name="information-outline" size={14} color="accent" />
      <Text variant="caption" className="flex-1 font-semibold text-accent">
        {message}
      </Text>
    </View>
  );
}
