import type {TextFieldProps} from './TextField';

export const PASSWORD_INPUT_PROPS = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;

export const DIGIT_CODE_INPUT_PROPS = {
  icon: 'shield-key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies Partial<TextFieldProps>;

export const LETTER_CODE_INPUT_PROPS = {
  icon: 'key-outline',
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'one-time-code',
} satisfies Partial<TextFieldProps>;
