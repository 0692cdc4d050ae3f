import type {ReactElement} from 'react';
import type {DeletionRequest} from '../../../api/generated';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import SignOutSheet from '../../../components/sheets/SignOutSheet';
import {useDeletionRequest, useRequestDataDeletion} from '../../../hooks/queries/account';
import {openSheet} from '../../../stores/useSheetStore';

const DELETION_CAPTIONS: Partial<Record<DeletionRequest['status'], string>> = {
  pending: 'An administrator will review it',
  rejected: 'Your last request was declined',
};

export default function AccountGroup(): ReactElement {
  const deletionStatus = useDeletionRequest().data?.status ?? 'none';
  const requestDeletion = useRequestDataDeletion();
  const isPending = deletionStatus === 'pending';

  function confirmDeletionRequest(): void {
    openSheet(
      <ConfirmActionSheet
        icon="account-remove-outline"
        isDestructive
        needsConnection
        title="Request data deletion?"
        message="If an administrator approves, your account is closed and your name, messages and comments are erased for good. Documents, purchase orders and audit entries stay with your organisation."
        confirmLabel="Send request"
        onConfirm={requestDeletion.mutateAsync}
      />,
    );
  }

  return (
    <RowGroup caption="Account">
      <ListRow
        title="Request data deletion"
        caption={DELETION_CAPTIONS[deletionStatus]}
        leading={<IconDisc icon="account-remove-outline" tone="danger" />}
        status={isPending && {label: 'Pending', tone: 'warning'}}
        needsConnection={!isPending}
        onPress={isPending ? undefined : confirmDeletionRequest}
      />
      <ListRow
        title="Sign out"
        leading={<IconDisc icon="logout" tone="danger" />}
        onPress={() => openSheet(<SignOutSheet />)}
      />
    </RowGroup>
  );
}
