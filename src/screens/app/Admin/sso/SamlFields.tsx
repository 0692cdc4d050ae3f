import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import type {SsoSettings} from '../../../../api/generated';
import FormTextField from '../../../../components/forms/FormTextField';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import {formatFullDate} from '../../../../utils/dates';
import {createRequiredRule} from '../../../../utils/fieldRules';
import CopyRow from './CopyRow';
import type {SsoFormValues} from './ssoForm';

interface SamlFieldsProps {
  control: Control<SsoFormValues>;
  settings: SsoSettings;
}

export default function SamlFields({control, settings: {serviceProvider, saml}}: SamlFieldsProps): ReactElement {
  return (
    <>
      <RowGroup caption="Give these to your provider">
        <CopyRow label="Entity ID and metadata URL" value={serviceProvider.entityId} />
        <CopyRow label="Reply URL (ACS)" value={serviceProvider.acsUrl} />
      </RowGroup>
      {saml && (
        <RowGroup caption="Your provider">
          <ListRow title="Sign-in address" caption={saml.signOnUrl} />
          <ListRow title="Certificate valid until" caption={formatFullDate(saml.certificateExpiresAt)} />
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="metadata"
        rule={saml ? undefined : createRequiredRule("Paste your provider's metadata.", Infinity)}
        label="Provider metadata"
        isRequired={!saml}
        placeholder="Its address, or the XML itself"
        hint={
          saml
            ? 'Leave this empty to keep the saved metadata.'
            : "The provider must send each person's e-mail address, as the Name ID or an attribute."
        }
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
