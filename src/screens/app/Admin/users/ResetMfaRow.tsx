import type {ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useResetUserMfa} from '../../../../hooks/queries/managedUsers';
import {openSheet} from '../../../../stores/useSheetStore';

interface ResetMfaRowProps {
  user: ManagedUser;
}

export default function ResetMfaRow({user}: ResetMfaRowProps): ReactElement {
  const resetMfa = useResetUserMfa();

  function confirmReset(): void {
    openSheet(
      <ConfirmActionSheet
        icon="lock-reset"
        isDestructive
        needsConnection
        title={`Reset the authenticator of ${user.name}?`}
        message="Their authenticator and recovery codes stop working, and sign-in codes come by e-mail again. Make sure that it is really them who asked."
        confirmLabel="Reset"
        onConfirm={() => resetMfa.mutateAsync(user.id)}
      />,
    );
  }

  return (
    <ListRow
      title="Reset authenticator"
      caption={user.hasAuthenticator ? 'If they have lost their phone' : 'None is set up: codes come by e-mail'}
      leading={<IconDisc icon="lock-reset" tone="warning" />}
      needsConnection
      isDisabled={!user.hasAuthenticator}
      onPress={confirmReset}
    />
  );
}
