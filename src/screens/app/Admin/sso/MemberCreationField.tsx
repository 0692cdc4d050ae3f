import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import IconDisc from '../../../../components/primitives/IconDisc';
import RowGroup from '../../../../components/primitives/RowGroup';
import SwitchRow from '../../../../components/primitives/SwitchRow';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import type {SsoFormValues} from './ssoForm';

interface MemberCreationFieldProps {
  control: Control<SsoFormValues>;
}

export default function MemberCreationField({control}: MemberCreationFieldProps): ReactElement {
  const {domain} = useCurrentUser().organisation;
  const {field} = useController({control, name: 'createsMembers'});
  return (
    <RowGroup>
      <SwitchRow
        title="Create members at first sign-in"
        caption={
          field.value ? `Anyone with an address at ${domain} can join` : 'Only people you have added can sign in'
        }
        leading={<IconDisc icon="account-plus-outline" tone="success" />}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
