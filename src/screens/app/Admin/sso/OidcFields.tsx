import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import type {SsoSettings} from '../../../../api/generated';
import FormTextField from '../../../../components/forms/FormTextField';
import RowGroup from '../../../../components/primitives/RowGroup';
import {createRequiredRule} from '../../../../utils/fieldRules';
import CopyRow from './CopyRow';
import type {SsoFormValues} from './ssoForm';

const VERBATIM_INPUT_PROPS = {autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off'} as const;

interface OidcFieldsProps {
  control: Control<SsoFormValues>;
  settings: SsoSettings;
}

export default function OidcFields({control, settings: {serviceProvider, oidc}}: OidcFieldsProps): ReactElement {
  return (
    <>
      <RowGroup caption="Give this to your provider">
        <CopyRow label="Redirect URI" value={serviceProvider.redirectUri} />
      </RowGroup>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="issuer"
        rule={createRequiredRule("Enter your provider's issuer address.")}
        label="Issuer"
        isRequired
        icon="web"
        inputMode="url"
        placeholder="https://login.example.com"
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="clientId"
        rule={createRequiredRule('Enter the client ID.')}
        label="Client ID"
        isRequired
        icon="identifier"
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="clientSecret"
        rule={oidc ? undefined : createRequiredRule('Enter the client secret.', Infinity)}
        label="Client secret"
        isRequired={!oidc}
        icon="key-outline"
        secureTextEntry
        hint={oidc ? 'Leave this empty to keep the saved secret.' : 'It is stored encrypted and never shown again.'}
      />
    </>
  );
}
