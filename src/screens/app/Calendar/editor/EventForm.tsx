import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import type {Workspace} from '../../../../api/generated';
import FormTextField from '../../../../components/forms/FormTextField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import UsersField from '../../../../components/forms/UsersField';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import Notice from '../../../../components/primitives/Notice';
import WorkspaceField from '../../../../components/workspaces/WorkspaceField';
import {createRequiredRule} from '../../../../utils/fieldRules';
import ChannelField from './ChannelField';
import {validateAttendees} from './eventRules';
import type {EventValues} from './eventValues';
import ScheduleFields from './ScheduleFields';

interface EventFormProps {
  values: EventValues;
  isNew?: boolean;
  onSave: (values: EventValues, initialValues: EventValues) => void;
}

export default function EventForm({values, isNew = false, onSave}: EventFormProps): ReactElement {
  const {control, handleSubmit, watch, getValues, trigger, formState, initialValues, changeValues, markSaved} =
    useEditorForm(values);
  const workspaceId = watch('workspaceId');

  /** Validates at once, because these fields are out of view from the submit button. */
  function changeSchedule(changes: Partial<EventValues>): void {
    changeValues(changes);
    void trigger(['end', 'frequency', 'until']);
  }

  function changeWorkspace({id, memberIds}: Workspace): void {
    const attendees = getValues('attendees').filter(attendee => memberIds.includes(attendee.id));
    changeValues({workspaceId: id, attendees, channelId: null, channelName: null});
  }

  const submitForm = handleSubmit(newValues => {
    markSaved();
    onSave(newValues, initialValues);
  });

  return (
    <ScrollContent isForm>
      {initialValues.frequency !== 'never' && (
        <Notice
          icon="repeat"
          message="Changes apply to the whole series. The dates below are those of its first event."
        />
      )}
      <FormTextField
        control={control}
        name="title"
        rule={createRequiredRule('Enter a title.')}
        label="Title"
        isRequired
        placeholder="Such as Supplier review"
      />
      <ScheduleFields control={control} onChange={changeSchedule} />
      {isNew && <WorkspaceField value={workspaceId} hint="Its members can see the event." onChange={changeWorkspace} />}
      <Controller
        control={control}
        name="attendees"
        rules={{validate: (_attendees, formValues) => validateAttendees(formValues)}}
        render={({field, fieldState}) => (
          <UsersField
            label="Attendees"
            filter={{workspaceId}}
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <ChannelField control={control} onChange={changeValues} />
      <Button
        label={isNew ? 'Create event' : 'Save changes'}
        isDisabled={formState.isSubmitSuccessful}
        onPress={submitForm}
      />
    </ScrollContent>
  );
}
