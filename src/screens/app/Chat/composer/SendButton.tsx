import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import Icon from '../../../../components/primitives/Icon';
import {useTheme} from '../../../../hooks/useTheme';
import {mergeClasses} from '../../../../utils/mergeClasses';

interface SendButtonProps {
  isEditing: boolean;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export default function SendButton({isEditing, isLoading, isDisabled, onPress}: SendButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={isEditing ? 'Save' : 'Send'}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={mergeClasses(
        'ml-2 h-12 w-12 items-center justify-center rounded-full bg-action active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      {isLoading ? (
        <ActivityIndicator color={colors['on-brand']} />
      ) : (
        <Icon name={isEditing ? 'check' : 'send'} color="on-brand" />
      )}
    </Pressable>
  );
}
