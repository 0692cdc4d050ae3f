import type {ReactElement} from 'react';
import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import type {TextRule} from '../../utils/fieldRules';
import TextField, {type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule?: TextRule;
}

/** A `TextField` bound to a form, so that a keystroke re-renders this field alone. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  rule,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name, rules: {validate: value => rule?.(value)}});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
