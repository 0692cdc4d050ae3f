import {useState} from 'react';
import {useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {useNativeServices} from '../../hooks/useAppServices';
import {useUnsavedChangesGuard} from './useUnsavedChangesGuard';

export interface EditorForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** The values with which the form opened. Later changes to the record do not reach the form. */
  initialValues: Values;
  /** Sets fields as the user's input would. */
  changeValues(changes: Partial<Values>): void;
  /** Lets the screen be left without a question. */
  markSaved(): void;
}

/** A full-screen form that asks before it is left with unsaved changes. */
export function useEditorForm<Values extends FieldValues>(values: Values): EditorForm<Values> {
  const {toast} = useNativeServices();
  const [initialValues] = useState(values);
  const form = useForm<Values>({defaultValues: initialValues as DefaultValues<Values>});
  const {isDirty, isSubmitted} = form.formState;
  const markSaved = useUnsavedChangesGuard(isDirty);

  function changeValues(changes: Partial<Values>): void {
    Object.entries(changes).forEach(([name, value]) => form.setValue(name as Path<Values>, value, {shouldDirty: true}));
    if (isSubmitted) {
      void form.trigger();
    }
  }

  return {
    ...form,
    initialValues,
    changeValues,
    markSaved,
    // Only a text field takes focus, so the error of a select or a date may be scrolled out of view.
    handleSubmit: onValid => form.handleSubmit(onValid, () => toast.showMessage('Check the marked fields')),
  };
}
