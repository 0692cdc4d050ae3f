import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MIN_PASSWORD_LENGTH} from '../config/limits';

/** Returns the message to show beside the field, or undefined when `value` is valid. */
export type TextRule = (value: string) => string | undefined;

function validateLength(value: string, maxLength: number): string | undefined {
  return value.trim().length > maxLength ? `Use at most ${maxLength.toLocaleString('en')} characters.` : undefined;
}

export function createRequiredRule(emptyMessage: string, maxLength = MAX_NAME_LENGTH): TextRule {
  return value => (value.trim() === '' ? emptyMessage : validateLength(value, maxLength));
}

export const validateOptionalText: TextRule = value => validateLength(value, MAX_TEXT_LENGTH);

export const validateEmail: TextRule = value =>
  /^[^\s@]+@[^\s@]+$/.test(value.trim()) ? undefined : 'Enter an e-mail address, such as name@example.com.';

export const validateNewPassword: TextRule = value =>
  value.length < MIN_PASSWORD_LENGTH
    ? `Use at least ${MIN_PASSWORD_LENGTH} characters.`
    : validateLength(value, MAX_NAME_LENGTH);
