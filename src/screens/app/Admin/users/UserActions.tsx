import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import {useResendInvitation} from '../../../../hooks/queries/managedUsers';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatDayAndTime} from '../../../../utils/dates';
import ChangeRoleSheet from './ChangeRoleSheet';
import ResetMfaRow from './ResetMfaRow';
import UserActivationRow from './UserActivationRow';

interface UserActionsProps {
  user: ManagedUser;
}

export default function UserActions({user}: UserActionsProps): ReactElement {
  const navigation = useNavigation();
  const resendInvitation = useResendInvitation();
  const {id, name, email, role, active, lastSeenAt} = user;
  return (
    <RowGroup>
      <ListRow
        title="Edit name and e-mail"
        leading={<IconDisc icon="pencil-outline" />}
        hasChevron
        needsConnection
        onPress={() => navigation.navigate('UserEditor', {user: {id, name, email, role}})}
      />
      <ListRow
        title="Change role"
        caption={ROLE_LABELS[role]}
        leading={<IconDisc icon="shield-account-outline" />}
        hasChevron
        needsConnection
        onPress={() => openSheet(<ChangeRoleSheet user={user} />)}
      />
      {lastSeenAt && (
        <ListRow
          title="Activity"
          caption={`Last seen: ${formatDayAndTime(lastSeenAt)}`}
          leading={<IconDisc icon="history" />}
          hasChevron
          needsConnection
          onPress={() => navigation.navigate('AuditLog', {actor: {id, name}})}
        />
      )}
      {active && !lastSeenAt && (
        <ListRow
          title="Send the invitation again"
          caption="They have not signed in yet"
          leading={<IconDisc icon="email-fast-outline" />}
          needsConnection
          isDisabled={resendInvitation.isPending}
          onPress={() => resendInvitation.mutate(id)}
        />
      )}
      <ResetMfaRow user={user} />
      <UserActivationRow user={user} />
    </RowGroup>
  );
}
