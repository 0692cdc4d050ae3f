import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {mergeClasses} from '../../utils/mergeClasses';
import Icon, {type IconName} from '../primitives/Icon';
import IconButton from '../primitives/IconButton';
import FieldFrame, {type FieldProps} from './FieldFrame';

const VARIANT_CLASSES = {outlined: 'rounded-xl border bg-surface pl-3', underlined: 'border-b-2'};

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  variant?: keyof typeof VARIANT_CLASSES;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isRequired,
  hint,
  errorMessage,
  className,
  icon,
  variant = 'outlined',
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame {...{label, isRequired, hint, errorMessage, className}}>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 border-control-outline',
          VARIANT_CLASSES[variant],
          isFocused && 'border-selection',
          errorMessage && 'border-danger',
        )}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors['foreground-muted']}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses(
            'min-h-12 min-w-0 flex-1 py-2.5 pl-0 pr-3 font-normal text-[16px] text-foreground',
            inputProps.multiline && 'max-h-40 min-h-24',
          )}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
