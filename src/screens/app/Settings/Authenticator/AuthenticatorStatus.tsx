import type {ReactElement} from 'react';
import {LETTER_CODE_INPUT_PROPS} from '../../../../components/forms/secretInputProps';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import Notice from '../../../../components/primitives/Notice';
import RowGroup from '../../../../components/primitives/RowGroup';
import TextPromptSheet from '../../../../components/sheets/TextPromptSheet';
import {useRemoveAuthenticator, useReplaceRecoveryCodes} from '../../../../hooks/queries/account';
import {openSheet} from '../../../../stores/useSheetStore';
import {createRequiredRule} from '../../../../utils/fieldRules';

const LOW_RECOVERY_CODE_COUNT = 3;

interface AuthenticatorStatusProps {
  recoveryCodeCount: number;
  onCodesReplaced: (recoveryCodes: string[]) => void;
}

function promptForCode(title: string, submitLabel: string, onSubmit: (mfaCode: string) => Promise<void>): void {
  openSheet(
    <TextPromptSheet
      {...LETTER_CODE_INPUT_PROPS}
      title={title}
      label="Verification code"
      hint="A code from your authenticator app, or a recovery code."
      rule={createRequiredRule('Enter a code.')}
      submitLabel={submitLabel}
      onSubmit={onSubmit}
    />,
  );
}

export default function AuthenticatorStatus({
  recoveryCodeCount,
  onCodesReplaced,
}: AuthenticatorStatusProps): ReactElement {
  const replaceRecoveryCodes = useReplaceRecoveryCodes();
  const removeAuthenticator = useRemoveAuthenticator();

  function confirmReplacement(): void {
    promptForCode('Get new recovery codes', 'Get codes', async mfaCode => {
      onCodesReplaced((await replaceRecoveryCodes.mutateAsync({mfaCode})).recoveryCodes);
    });
  }

  function confirmRemoval(): void {
    promptForCode('Remove authenticator', 'Remove', mfaCode => removeAuthenticator.mutateAsync({mfaCode}));
  }

  return (
    <>
      <Notice
        tone="success"
        icon="shield-check-outline"
        message="Your authenticator is on. Every sign-in asks for its code."
      />
      <RowGroup>
        <ListRow
          title="Get new recovery codes"
          caption="The old ones stop working"
          leading={<IconDisc icon="key-outline" />}
          status={{
            label: `${recoveryCodeCount} left`,
            tone: recoveryCodeCount > LOW_RECOVERY_CODE_COUNT ? 'neutral' : 'warning',
          }}
          needsConnection
          onPress={confirmReplacement}
        />
        <ListRow
          title="Remove authenticator"
          caption="To move to another app, or back to e-mail"
          leading={<IconDisc icon="shield-remove-outline" tone="danger" />}
          needsConnection
          onPress={confirmRemoval}
        />
      </RowGroup>
    </>
  );
}
