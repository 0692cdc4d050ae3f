import type {ReactElement} from 'react';
import type {ManagedUser} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import Button from '../../../../components/primitives/Button';
import RecordCard from '../../../../components/RecordCard';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useDecideDeletionRequest} from '../../../../hooks/queries/managedUsers';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatDay} from '../../../../utils/dates';

interface DeletionRequestCardProps {
  user: ManagedUser;
}

export default function DeletionRequestCard({user}: DeletionRequestCardProps): ReactElement {
  const eraseUser = useDecideDeletionRequest('erased');
  const rejectRequest = useDecideDeletionRequest('rejected');

  function confirmErasure(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-remove-outline"
        isDestructive
        needsConnection
        title={`Erase the data of ${user.name}?`}
        message="Their account, devices, messages and comments are erased for good. Their documents, purchase orders and audit entries stay, without their name."
        confirmLabel="Erase for good"
        onConfirm={() => eraseUser.mutateAsync(user.id)}
        errorMessages={{already_decided: 'Another administrator has already declined this request.'}}
      />,
    );
  }

  function confirmRejection(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-check-outline"
        needsConnection
        title="Decline this request?"
        message={`${user.name} keeps their account, sees your decision in Settings and can ask again.`}
        confirmLabel="Decline request"
        onConfirm={() => rejectRequest.mutateAsync(user.id)}
        errorMessages={{already_decided: 'Another administrator has already erased this data.'}}
      />,
    );
  }

  return (
    <RecordCard
      title={user.name}
      caption={user.email}
      status={{label: 'Pending', tone: 'warning', icon: 'timer-sand'}}
      fields={[
        {
          icon: 'calendar-outline',
          label: 'Requested',
          value: user.deletionRequestedAt ? formatDay(user.deletionRequestedAt) : '',
        },
        {icon: 'shield-account-outline', label: 'Role', value: ROLE_LABELS[user.role]},
      ]}
      actions={
        <>
          <Button
            variant="secondary"
            label="Decline"
            accessibilityLabel={`Decline the request of ${user.name}`}
            needsConnection
            onPress={confirmRejection}
          />
          <Button
            variant="dangerSubtle"
            label="Erase data"
            accessibilityLabel={`Erase data of ${user.name}`}
            needsConnection
            onPress={confirmErasure}
          />
        </>
      }
    />
  );
}
