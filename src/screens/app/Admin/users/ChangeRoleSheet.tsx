import {useState, type ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useUpdateUser} from '../../../../hooks/queries/managedUsers';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import RoleChoices from './RoleChoices';

interface ChangeRoleSheetProps {
  user: ManagedUser;
}

export default function ChangeRoleSheet({user}: ChangeRoleSheetProps): ReactElement {
  const isOwnRole = useCurrentUser().id === user.id;
  const updateUser = useUpdateUser(user.id);
  const [role, setRole] = useState(user.role);
  return (
    <ConfirmActionSheet
      icon="shield-account-outline"
      needsConnection
      title={isOwnRole ? 'Your role' : `Role of ${user.name}`}
      message={
        isOwnRole
          ? 'With another role you lose Admin at once. Only another administrator can give it back.'
          : 'A new role applies at once, on all of their devices.'
      }
      confirmLabel="Save role"
      onConfirm={() => updateUser.mutateAsync({role})}>
      <RoleChoices className="-mx-3.5" value={role} onChange={setRole} />
    </ConfirmActionSheet>
  );
}
