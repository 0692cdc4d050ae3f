import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import FileTypeDisc from '../../../../components/documents/FileTypeDisc';
import Text from '../../../../components/primitives/Text';

interface AttachmentCardProps {
  name: string;
  caption: string;
  children?: ReactNode;
}

export default function AttachmentCard({name, caption, children}: AttachmentCardProps): ReactElement {
  return (
    <View className="min-h-14 min-w-52 flex-row items-center gap-2.5 rounded-lg bg-surface-muted p-2">
      <FileTypeDisc name={name} />
      <View className="shrink grow">
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
        {children}
      </View>
    </View>
  );
}
