import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../../../components/primitives/Text';

interface CountRowProps {
  /** A count that has not loaded shows as a dash. */
  counts: {singular: string; plural: string; count: number | undefined}[];
}

export default function CountRow({counts}: CountRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(({singular, plural, count}) => (
        <View key={plural} accessible className="min-w-[30%] grow items-center rounded-xl bg-surface-muted px-1 py-2">
          <Text variant="sectionTitle">{count?.toLocaleString('en') ?? '–'}</Text>
          <Text variant="caption" className="text-center">
            {count === 1 ? singular : plural}
          </Text>
        </View>
      ))}
    </View>
  );
}
