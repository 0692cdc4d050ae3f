import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import ProgressBar from '../primitives/ProgressBar';
import Text from '../primitives/Text';

interface PreviewProgressProps {
  title: string;
  message?: string;
  fraction?: number;
}

export default function PreviewProgress({title, message, fraction}: PreviewProgressProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-live="polite" className="grow items-center justify-center gap-2 p-6">
      <View className="h-10 justify-center">
        {fraction === undefined ? (
          <ActivityIndicator size="large" color={colors.accent} />
        ) : (
          <ProgressBar fraction={fraction} label={title} className="w-40" />
        )}
      </View>
      <Text variant="cardTitle" className="text-center">
        {title}
      </Text>
      {message && <Text className="text-center text-foreground-muted">{message}</Text>}
    </View>
  );
}
