import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import Text from './Text';

interface CountBadgeProps {
  count: number;
  className?: string;
}

export default function CountBadge({count, className}: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={mergeClasses(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-fill px-1',
        className,
      )}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} numberOfLines={1} className="font-bold text-on-brand">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
