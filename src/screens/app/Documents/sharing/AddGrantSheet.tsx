import type {ReactElement} from 'react';
import {Role, type Grant, type PrincipalType} from '../../../../api/generated';
import ActionMenuSheet, {type MenuAction} from '../../../../components/sheets/ActionMenuSheet';
import MultiUserPickerSheet from '../../../../components/sheets/MultiUserPickerSheet';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {useWorkspaces} from '../../../../hooks/queries/workspaces';
import {openSheet} from '../../../../stores/useSheetStore';
import {createSheetAction} from '../actions/sheetAction';
import {formatPrincipalTitle, PRINCIPAL_ICONS, type NamedPrincipal} from './accessLabels';
import GrantLevelSheet from './GrantLevelSheet';

const ROLES = Object.values(Role).map(role => ({id: role, name: role}));

function toPrincipals(principalType: PrincipalType, entities: {id: string; name: string}[]): NamedPrincipal[] {
  return entities.map(({id, name}) => ({principalType, principalId: id, principalName: name}));
}

interface AddGrantSheetProps {
  documentId: string;
  grants: Grant[];
}

export default function AddGrantSheet({documentId, grants}: AddGrantSheetProps): ReactElement {
  const workspaces = useWorkspaces().data ?? [];
  const grantedIds = grants.map(grant => grant.principalId);
  const chooseLevel = (principals: NamedPrincipal[]): void =>
    openSheet(<GrantLevelSheet documentId={documentId} principals={principals} />);

  function createGroupAction(
    principalType: 'role' | 'workspace',
    groups: {id: string; name: string}[],
  ): MenuAction | false {
    const principals = toPrincipals(principalType, groups).filter(({principalId}) => !grantedIds.includes(principalId));
    const picker = (
      <OptionPickerSheet
        title={`Choose a ${principalType}`}
        options={principals.map(principal => ({value: principal.principalId, label: formatPrincipalTitle(principal)}))}
        value={null}
        onPick={pickedId => chooseLevel(principals.filter(({principalId}) => principalId === pickedId))}
      />
    );
    return principals.length > 0 && createSheetAction(`A ${principalType}`, PRINCIPAL_ICONS[principalType], picker);
  }

  const peoplePicker = (
    <MultiUserPickerSheet
      title="Choose people"
      confirmLabel="Next"
      excludedIds={grantedIds}
      onPick={users => chooseLevel(toPrincipals('user', users))}
    />
  );
  return (
    <ActionMenuSheet
      title="Give access to"
      actions={[
        createSheetAction('People', PRINCIPAL_ICONS.user, peoplePicker),
        createGroupAction('workspace', workspaces),
        createGroupAction('role', ROLES),
      ]}
    />
  );
}
