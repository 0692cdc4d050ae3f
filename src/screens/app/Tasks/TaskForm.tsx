import type {ReactElement} from 'react';
import type {UserReference, Workspace} from '../../../api/generated';
import FieldFrame from '../../../components/forms/FieldFrame';
import FormTextField from '../../../components/forms/FormTextField';
import SelectField from '../../../components/forms/SelectField';
import {useEditorForm} from '../../../components/forms/useEditorForm';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import UserPickerSheet from '../../../components/sheets/UserPickerSheet';
import {TASK_STATUS_OPTIONS} from '../../../components/tasks/taskLabels';
import WorkspaceField from '../../../components/workspaces/WorkspaceField';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import type {TaskFields} from '../../../services/tasks/tasksService';
import {openSheet} from '../../../stores/useSheetStore';
import {pickChangedFields} from '../../../utils/changes';
import {createRequiredRule, validateOptionalText} from '../../../utils/fieldRules';
import DueDateField from './DueDateField';
import LinkedDocumentField from './LinkedDocumentField';

interface TaskFormProps {
  task: TaskFields;
  isNew?: boolean;
  onSave: (fields: TaskFields, changedFields: Partial<TaskFields>) => void;
}

export default function TaskForm({task, isNew = false, onSave}: TaskFormProps): ReactElement {
  const user = useCurrentUser();
  const {control, handleSubmit, watch, formState, initialValues, changeValues, markSaved} = useEditorForm(task);
  const [workspaceId, assigneeId, assigneeName, status, documentId] = watch([
    'workspaceId',
    'assigneeId',
    'assigneeName',
    'status',
    'documentId',
  ]);
  const {canAssignTasks} = user.capabilities;
  const changeAssignee = ({id, name}: UserReference): void => changeValues({assigneeId: id, assigneeName: name});

  function changeWorkspace({id, memberIds}: Workspace): void {
    changeValues({workspaceId: id});
    if (!memberIds.includes(assigneeId)) {
      changeAssignee(user);
    }
  }

  function openAssigneePicker(): void {
    openSheet(
      <UserPickerSheet title="Assignee" filter={{workspaceId}} selectedId={assigneeId} onPick={changeAssignee} />,
    );
  }

  const submitForm = handleSubmit(values => {
    const fields = {...values, title: values.title.trim(), description: values.description.trim()};
    markSaved();
    onSave(fields, pickChangedFields(initialValues, fields));
  });

  return (
    <ScrollContent isForm>
      <FormTextField
        control={control}
        name="title"
        rule={createRequiredRule('Enter a title.')}
        label="Title"
        isRequired
        placeholder="What needs doing?"
      />
      <FormTextField control={control} name="description" rule={validateOptionalText} label="Description" multiline />
      {isNew && <WorkspaceField value={workspaceId} hint="Its members can see the task." onChange={changeWorkspace} />}
      <SelectField
        label="Assignee"
        icon="account-outline"
        valueLabel={assigneeName}
        isDisabled={!canAssignTasks}
        hint={canAssignTasks ? undefined : 'Only managers can assign tasks to other people.'}
        onPress={openAssigneePicker}
      />
      <DueDateField control={control} initialValues={initialValues} />
      <FieldFrame label="Status">
        <SegmentedControl
          segments={TASK_STATUS_OPTIONS}
          value={status}
          onChange={value => changeValues({status: value})}
        />
      </FieldFrame>
      <LinkedDocumentField
        workspaceId={workspaceId}
        value={documentId}
        onChange={value => changeValues({documentId: value})}
      />
      <Button
        label={isNew ? 'Create task' : 'Save changes'}
        isDisabled={formState.isSubmitSuccessful}
        onPress={submitForm}
      />
    </ScrollContent>
  );
}
