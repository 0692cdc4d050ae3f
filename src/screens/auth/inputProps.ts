import type {TextFieldProps} from '../../components/forms/TextField';

export const ADDRESS_INPUT_PROPS = {
  variant: 'underlined',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  ...ADDRESS_INPUT_PROPS,
  label: 'E-mail address',
  icon: 'email-outline',
  autoComplete: 'username',
} satisfies TextFieldProps;
