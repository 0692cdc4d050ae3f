import type {ReactElement} from 'react';
import type {ApiKey} from '../../../../api/generated';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useRevokeApiKey} from '../../../../hooks/queries/metrics';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatAge} from '../../../../utils/metricDates';
import {joinCaption} from '../../../../utils/text';

interface ApiKeyRowProps {
  apiKey: ApiKey;
}

export default function ApiKeyRow({
  apiKey: {id, name, secretSuffix, lastUsedAt, revokedAt},
}: ApiKeyRowProps): ReactElement {
  const revokeApiKey = useRevokeApiKey();

  function confirmRevocation(): void {
    openSheet(
      <ConfirmActionSheet
        icon="key-remove"
        isDestructive
        needsConnection
        title="Revoke this key?"
        message={`${name} can no longer send values. Those it has sent stay.`}
        confirmLabel="Revoke key"
        onConfirm={() => revokeApiKey.mutateAsync(id)}
      />,
    );
  }

  return (
    <ListRow
      title={name}
      caption={joinCaption(
        `Ends in ${secretSuffix}`,
        lastUsedAt ? `Used ${formatAge(lastUsedAt, Date.now())}` : 'Never used',
      )}
      leading={<IconDisc icon="key-outline" tone={revokedAt ? 'neutral' : 'warning'} />}
      status={revokedAt !== null && {label: 'Revoked', tone: 'neutral'}}
      link={
        revokedAt === null && {
          label: 'Revoke',
          accessibilityLabel: `Revoke ${name}`,
          needsConnection: true,
          onPress: confirmRevocation,
        }
      }
    />
  );
}
