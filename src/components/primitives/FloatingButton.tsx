import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {NEEDS_CONNECTION_LABEL, useIsConnectionMissing} from '../../hooks/useIsOnline';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from './Icon';
import StatusChip from './StatusChip';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  needsConnection?: boolean;
}

export default function FloatingButton({
  label,
  onPress,
  icon = 'plus',
  needsConnection,
}: FloatingButtonProps): ReactElement {
  const isConnectionMissing = useIsConnectionMissing(needsConnection);
  return (
    <View className="absolute right-4 flex-row items-center gap-2" style={{bottom: useBottomInset() + 16}}>
      {isConnectionMissing && (
        <StatusChip label={NEEDS_CONNECTION_LABEL} tone="neutral" className="border border-divider" />
      )}
      <Pressable
        role="button"
        aria-label={label}
        disabled={isConnectionMissing}
        onPress={() => onPress()}
        className={mergeClasses(
          'h-14 w-14 items-center justify-center rounded-full active:opacity-80',
          isConnectionMissing ? 'bg-divider' : 'bg-action',
        )}
        style={{boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)'}}>
        <Icon name={icon} size={26} color={isConnectionMissing ? 'foreground-muted' : 'on-brand'} />
      </Pressable>
    </View>
  );
}
