import type {ReactElement} from 'react';
import {useAppServices} from '../../hooks/useAppServices';
import {useUnsentChangeCount} from '../../hooks/useOutboxEntries';
import {formatCount} from '../../utils/text';
import Notice from '../primitives/Notice';
import ConfirmActionSheet from './ConfirmActionSheet';

export default function SignOutSheet(): ReactElement {
  const {session} = useAppServices();
  const unsentChangeCount = useUnsentChangeCount();
  return (
    <ConfirmActionSheet
      icon="logout"
      isDestructive
      title="Sign out?"
      message="Offline files and saved data will be removed from this device."
      confirmLabel="Sign out"
      onConfirm={() => session.endSession('sign_out')}>
      {unsentChangeCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          message={`${formatCount(unsentChangeCount, 'unsent change')} will be lost.`}
        />
      )}
    </ConfirmActionSheet>
  );
}
