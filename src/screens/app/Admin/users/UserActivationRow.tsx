import type {ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useUpdateUser} from '../../../../hooks/queries/managedUsers';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {openSheet} from '../../../../stores/useSheetStore';

const DEACTIVATION = {
  label: 'Deactivate',
  caption: 'Ends their access on every device',
  message: 'Every device of theirs is signed out and its offline files are erased. Their documents and messages stay.',
  icon: 'account-off-outline',
  tone: 'danger',
} as const;

const OWN_DEACTIVATION = {
  ...DEACTIVATION,
  caption: 'Ends your own access on every device',
  message: 'This is your own account. You are signed out at once, and only another administrator can reactivate it.',
} as const;

const REACTIVATION = {
  label: 'Reactivate',
  caption: 'Lets them sign in again',
  message: 'They can sign in again, with the role and workspaces that they had.',
  icon: 'account-check-outline',
  tone: 'success',
} as const;

interface UserActivationRowProps {
  user: ManagedUser;
}

export default function UserActivationRow({user}: UserActivationRowProps): ReactElement {
  const updateUser = useUpdateUser(user.id);
  const deactivation = useCurrentUser().id === user.id ? OWN_DEACTIVATION : DEACTIVATION;
  const {label, caption, message, icon, tone} = user.active ? deactivation : REACTIVATION;

  function confirmChange(): void {
    openSheet(
      <ConfirmActionSheet
        icon={icon}
        isDestructive={user.active}
        needsConnection
        title={`${label} ${user.name}?`}
        message={message}
        confirmLabel={label}
        onConfirm={() => updateUser.mutateAsync({active: !user.active})}
      />,
    );
  }

  return (
    <ListRow
      title={label}
      caption={caption}
      leading={<IconDisc icon={icon} tone={tone} />}
      needsConnection
      onPress={confirmChange}
    />
  );
}
