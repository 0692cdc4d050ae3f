import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {ErrorMessages} from '../../api/errorMessages';
import {createRequiredRule, type TextRule} from '../../utils/fieldRules';
import FormTextField from '../forms/FormTextField';
import type {TextFieldProps} from '../forms/TextField';
import BottomSheet from './BottomSheet';
import SheetButtons from './SheetButtons';
import {useSheetAction} from './useSheetAction';

interface TextPromptSheetProps extends TextFieldProps {
  title: string;
  initialValue?: string;
  submitLabel: string;
  rule?: TextRule;
  /** An online write. Receives the trimmed text. */
  onSubmit: (text: string) => Promise<unknown>;
  errorMessages?: ErrorMessages;
}

export default function TextPromptSheet({
  title,
  initialValue = '',
  submitLabel,
  rule = createRequiredRule('Enter a name.'),
  onSubmit,
  errorMessages,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const {control, handleSubmit} = useForm({defaultValues: {text: initialValue}});
  const submission = useSheetAction(onSubmit);
  const submitForm = handleSubmit(({text}) => submission.mutate(text.trim()));
  return (
    <BottomSheet
      title={title}
      error={submission.error}
      errorMessages={errorMessages}
      footer={
        <SheetButtons label={submitLabel} needsConnection isLoading={submission.isPending} onPress={submitForm} />
      }>
      <FormTextField
        control={control}
        name="text"
        rule={rule}
        isRequired
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => !submission.isPending && submitForm()}
        {...fieldProps}
      />
    </BottomSheet>
  );
}
