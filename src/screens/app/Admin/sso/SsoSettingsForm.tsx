import type {ReactElement} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import type {SsoSettings} from '../../../../api/generated';
import ErrorNotice from '../../../../components/forms/ErrorNotice';
import {useUnsavedChangesGuard} from '../../../../components/forms/useUnsavedChangesGuard';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Button from '../../../../components/primitives/Button';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import EmptyState from '../../../../components/states/EmptyState';
import {useUpdateSsoSettings} from '../../../../hooks/queries/ssoSettings';
import {openSheet} from '../../../../stores/useSheetStore';
import MemberCreationField from './MemberCreationField';
import OidcFields from './OidcFields';
import SamlFields from './SamlFields';
import {findFieldError, toFormValues, toSsoChanges, type SsoFormValues} from './ssoForm';
import SsoTypeChangeSheet from './SsoTypeChangeSheet';

const SSO_TYPE_SEGMENTS = [
  {value: 'password', label: 'Off'},
  {value: 'saml', label: 'SAML'},
  {value: 'oauth', label: 'OpenID'},
] as const;

const SSO_OFF_TEXT = {
  title: 'People sign in with a password',
  message: 'Choose SAML or OpenID Connect to use their company accounts instead.',
};
const UNSAVED_SSO_OFF_TEXT = {title: 'Go back to passwords', message: 'Single sign-on stays on until you save.'};

interface SsoSettingsFormProps {
  settings: SsoSettings;
}

export default function SsoSettingsForm({settings}: SsoSettingsFormProps): ReactElement {
  const updateSettings = useUpdateSsoSettings();
  const {control, handleSubmit, setError, reset, formState} = useForm({values: toFormValues(settings)});
  const ssoType = useWatch({control, name: 'ssoType'});
  useUnsavedChangesGuard(formState.isDirty);

  function saveSettings(values: SsoFormValues): void {
    updateSettings.mutate(toSsoChanges(values), {
      onSuccess: savedSettings => reset(toFormValues(savedSettings)),
      onError(error) {
        const fieldError = findFieldError(error);
        if (fieldError) {
          setError(fieldError.name, {message: fieldError.message}, {shouldFocus: true});
        }
      },
    });
  }

  const submitForm = handleSubmit(values =>
    values.ssoType === settings.ssoType
      ? saveSettings(values)
      : openSheet(
          <SsoTypeChangeSheet
            savedSsoType={settings.ssoType}
            ssoType={values.ssoType}
            onConfirm={() => saveSettings(values)}
          />,
        ),
  );

  return (
    <ScrollContent isForm>
      <Controller
        control={control}
        name="ssoType"
        render={({field}) => (
          <SegmentedControl segments={SSO_TYPE_SEGMENTS} value={field.value} onChange={field.onChange} />
        )}
      />
      {ssoType === 'saml' && <SamlFields control={control} settings={settings} />}
      {ssoType === 'oauth' && <OidcFields control={control} settings={settings} />}
      {ssoType === 'password' ? (
        <EmptyState
          icon="form-textbox-password"
          {...(settings.ssoType === 'password' ? SSO_OFF_TEXT : UNSAVED_SSO_OFF_TEXT)}
        />
      ) : (
        <MemberCreationField control={control} />
      )}
      {!findFieldError(updateSettings.error) && <ErrorNotice error={updateSettings.error} />}
      <Button
        label="Save changes"
        needsConnection
        isDisabled={!formState.isDirty}
        isLoading={updateSettings.isPending}
        onPress={submitForm}
      />
    </ScrollContent>
  );
}
