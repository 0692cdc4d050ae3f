import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from '../primitives/Icon';
import IconButton from '../primitives/IconButton';
import Text from '../primitives/Text';
import FieldFrame, {type FieldProps} from './FieldFrame';

export interface SelectFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Makes the choice optional. */
  onClear?: () => void;
  isDisabled?: boolean;
}

/** Looks like a `TextField`, and opens a picker. */
export default function SelectField({
  valueLabel,
  placeholder = 'Choose',
  icon,
  onPress,
  onClear,
  isDisabled,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const canClear = Boolean(onClear && valueLabel && !isDisabled);
  return (
    <FieldFrame {...frameProps}>
      <View
        className={mergeClasses(
          'flex-row items-center rounded-xl border border-control-outline bg-surface',
          frameProps.errorMessage && 'border-danger',
          isDisabled && 'bg-surface-muted',
        )}>
        <Pressable
          role="button"
          aria-label={`${frameProps.label}: ${valueLabel || placeholder}`}
          disabled={isDisabled}
          onPress={() => onPress()}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60">
          {icon && <Icon name={icon} />}
          <Text
            numberOfLines={2}
            className={mergeClasses('min-w-0 flex-1 text-base', !valueLabel && 'text-foreground-muted')}>
            {valueLabel || placeholder}
          </Text>
          {!canClear && !isDisabled && <Icon name="chevron-down" />}
        </Pressable>
        {canClear && onClear && (
          <IconButton icon="close" label={`Clear ${frameProps.label.toLowerCase()}`} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}
