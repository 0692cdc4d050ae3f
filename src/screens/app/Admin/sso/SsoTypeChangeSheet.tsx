import type {ReactElement} from 'react';
import type {SsoType} from '../../../../api/generated';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';

interface SsoTypeChangeSheetProps {
  ssoType: SsoType;
  onConfirm: () => void;
}

export default function SsoTypeChangeSheet({ssoType, onConfirm}: SsoTypeChangeSheetProps): ReactElement {
  return ssoType === 'password' ? (
    <ConfirmActionSheet
      icon="shield-off-outline"
      isDestructive
      title="Turn off single sign-on?"
      message="Your provider's details are deleted. People without a password set one up at their next sign-in."
      confirmLabel="Turn off"
      onConfirm={onConfirm}
    />
  ) : (
    <ConfirmActionSheet
      icon="shield-account-outline"
      title="Sign everyone in this way?"
      message="Passwords will not work, but nobody is signed out. Try it on another device before you sign out here."
      confirmLabel="Turn on"
      onConfirm={onConfirm}
    />
  );
}
