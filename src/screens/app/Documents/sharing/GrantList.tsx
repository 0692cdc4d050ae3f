import type {ReactElement} from 'react';
import type {Permission} from '../../../../api/generated';
import Avatar from '../../../../components/primitives/Avatar';
import FloatingButton from '../../../../components/primitives/FloatingButton';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import Text from '../../../../components/primitives/Text';
import {getVisibleData} from '../../../../components/states/queryData';
import QueryList from '../../../../components/states/QueryList';
import {usePermissions} from '../../../../hooks/queries/documentAccess';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatPrincipalTitle, LEVEL_CHIPS, PRINCIPAL_ICONS} from './accessLabels';
import AddGrantSheet from './AddGrantSheet';
import GrantLevelSheet from './GrantLevelSheet';

interface GrantListProps {
  documentId: string;
}

export default function GrantList({documentId}: GrantListProps): ReactElement {
  const user = useCurrentUser();
  const permissionsQuery = usePermissions(documentId);
  const grants = getVisibleData(permissionsQuery);

  function renderGrant(grant: Permission): ReactElement {
    const {principalType, principalId, principalName, level} = grant;
    return (
      <ListRow
        title={formatPrincipalTitle(grant)}
        isTitleUnabridged={principalType === 'role'}
        caption={principalId === user.id ? 'You' : undefined}
        leading={
          principalType === 'user' ? (
            <Avatar name={principalName} />
          ) : (
            <IconDisc icon={PRINCIPAL_ICONS[principalType]} />
          )
        }
        status={LEVEL_CHIPS[level]}
        hasChevron
        needsConnection
        onPress={() => openSheet(<GrantLevelSheet documentId={documentId} principals={[grant]} currentLevel={level} />)}
      />
    );
  }

  return (
    <>
      <QueryList
        query={permissionsQuery}
        header={
          <Text variant="caption" className="px-1">
            A person gets the highest level given to them, their role or one of their workspaces.
          </Text>
        }
        emptyState={null}
        renderItem={renderGrant}
      />
      {grants && (
        <FloatingButton
          label="Give access"
          icon="account-plus"
          needsConnection
          onPress={() => openSheet(<AddGrantSheet documentId={documentId} grants={grants} />)}
        />
      )}
    </>
  );
}
