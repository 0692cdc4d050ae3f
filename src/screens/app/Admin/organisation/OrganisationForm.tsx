import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Organisation, TimeZoneOption} from '../../../../api/generated';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import FormTextField from '../../../../components/forms/FormTextField';
import {useEditorForm} from '../../../../components/forms/useEditorForm';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import IconDisc from '../../../../components/primitives/IconDisc';
import Notice from '../../../../components/primitives/Notice';
import RowGroup from '../../../../components/primitives/RowGroup';
import SwitchRow from '../../../../components/primitives/SwitchRow';
import {useUpdateOrganisation} from '../../../../hooks/queries/organisation';
import {pickChangedFields} from '../../../../utils/changes';
import {createRequiredRule} from '../../../../utils/fieldRules';
import TimeZoneField from './TimeZoneField';

interface OrganisationFormProps {
  organisation: Organisation;
  timeZones: TimeZoneOption[];
}

export default function OrganisationForm({organisation, timeZones}: OrganisationFormProps): ReactElement {
  const {name, domain, timeZone, mfaRequired} = organisation;
  const navigation = useNavigation();
  const updateOrganisation = useUpdateOrganisation();
  const {control, handleSubmit, initialValues, markSaved} = useEditorForm({name, timeZone, mfaRequired});
  const timeZoneField = useController({control, name: 'timeZone'}).field;
  const mfaField = useController({control, name: 'mfaRequired'}).field;

  function closeForm(): void {
    markSaved();
    navigation.goBack();
  }

  const submitForm = handleSubmit(values =>
    updateOrganisation.mutate(pickChangedFields(initialValues, values), {onSuccess: closeForm}),
  );

  return (
    <ScrollContent isForm>
      <FormTextField
        control={control}
        name="name"
        rule={createRequiredRule("Enter your organisation's name.")}
        label="Name"
        hint={`People see it after they enter ${domain} to sign in.`}
        isRequired
        icon="domain"
        autoCapitalize="words"
      />
      <TimeZoneField timeZones={timeZones} value={timeZoneField.value} onChange={timeZoneField.onChange} />
      <RowGroup>
        <SwitchRow
          title="Require a verification code"
          caption="At every sign-in, by e-mail or authenticator"
          leading={<IconDisc icon="shield-check-outline" tone="success" />}
          value={mfaField.value}
          onChange={mfaField.onChange}
        />
      </RowGroup>
      {!mfaField.value && (
        <Notice tone="warning" icon="alert-outline" message="Without a code, a stolen password is enough to sign in." />
      )}
      <ErrorNotice error={updateOrganisation.error} />
      <Button label="Save changes" needsConnection isLoading={updateOrganisation.isPending} onPress={submitForm} />
    </ScrollContent>
  );
}
