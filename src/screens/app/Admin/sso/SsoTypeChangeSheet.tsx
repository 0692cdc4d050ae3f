import type {ReactElement} from 'react';
import type {SsoType} from '../../../../api/generated';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';

interface SsoTypeChangeSheetProps {
  savedSsoType: SsoType;
  ssoType: SsoType;
  onConfirm: () => void;
}

export default function SsoTypeChangeSheet({savedSsoType, ssoType, onConfirm}: SsoTypeChangeSheetProps): ReactElement {
  const consequence =
    savedSsoType === 'password' ? 'Passwords will not work' : "Your current provider's details are deleted";
  return ssoType === 'password' ? (
    <ConfirmActionSheet
      icon="shield-off-outline"
      isDestructive
      needsConnection
      title="Turn off single sign-on?"
      message="Your provider's details are deleted. People without a password set one up at their next sign-in."
      confirmLabel="Turn off"
      onConfirm={onConfirm}
    />
  ) : (
    <ConfirmActionSheet
      icon="shield-account-outline"
      needsConnection
      title="Sign everyone in this way?"
      message={`${consequence}, but nobody is signed out. Try it on another device before you sign out here.`}
      confirmLabel="Turn on"
      onConfirm={onConfirm}
    />
  );
}
