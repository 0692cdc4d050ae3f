import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import DateTimeField from '../../../components/forms/DateTimeField';
import {isTaskOverdue} from '../../../components/tasks/taskLabels';
import type {TaskFields} from '../../../services/tasks/tasksService';
import {toDate, toPlainDate} from '../../../utils/dates';

interface DueDateFieldProps {
  control: Control<TaskFields>;
  initialValues: TaskFields;
}

/** A task that was already overdue may keep its date. */
function validateDueDate(values: TaskFields, initialValues: TaskFields): string | undefined {
  const isStillOverdue = isTaskOverdue(initialValues) && values.dueDate === initialValues.dueDate;
  return isTaskOverdue(values) && !isStillOverdue
    ? 'Choose today or a later date, or mark the task as done.'
    : undefined;
}

export default function DueDateField({control, initialValues}: DueDateFieldProps): ReactElement {
  const {field, fieldState} = useController({
    control,
    name: 'dueDate',
    rules: {validate: (_dueDate, values) => validateDueDate(values, initialValues)},
  });
  return (
    <DateTimeField
      mode="date"
      label="Due date"
      placeholder="None"
      value={field.value ? toDate(field.value) : null}
      errorMessage={fieldState.error?.message}
      onChange={date => field.onChange(toPlainDate(date))}
      onClear={() => field.onChange(null)}
    />
  );
}
