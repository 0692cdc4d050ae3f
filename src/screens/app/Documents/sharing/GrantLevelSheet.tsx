import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {PermissionLevel} from '../../../../api/generated';
import ChoiceRow from '../../../../components/primitives/ChoiceRow';
import Notice from '../../../../components/primitives/Notice';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import SheetButtons from '../../../../components/sheets/SheetButtons';
import {useSheetAction} from '../../../../components/sheets/useSheetAction';
import {useChangeGrants, usePermissions} from '../../../../hooks/queries/documentAccess';
import {useJoinedWorkspaces} from '../../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {applyGrantChange, hasManageGrant} from '../../../../utils/grants';
import {formatPrincipalTitle, LEVEL_CAPTIONS, LEVEL_LABELS, type NamedPrincipal} from './accessLabels';

interface GrantLevelSheetProps {
  documentId: string;
  principals: NamedPrincipal[];
  /** Absent for principals that have no grant yet. */
  currentLevel?: PermissionLevel;
}

export default function GrantLevelSheet({documentId, principals, currentLevel}: GrantLevelSheetProps): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [level, setLevel] = useState<PermissionLevel | null>(currentLevel ?? 'view');
  const changeGrants = useChangeGrants(documentId);
  const ownPrincipalIds = [user.id, user.role, ...useJoinedWorkspaces().map(workspace => workspace.id)];
  const changedGrants = applyGrantChange(usePermissions(documentId).data ?? [], {principals, level});
  const isLosingManage = !hasManageGrant(changedGrants, ownPrincipalIds);

  const submission = useSheetAction(async () => {
    await changeGrants.mutateAsync({principals, level});
    if (isLosingManage) {
      navigation.goBack();
    }
  });

  return (
    <BottomSheet
      title={principals.map(formatPrincipalTitle).join(', ')}
      error={submission.error}
      footer={
        <SheetButtons
          label="Save"
          variant={isLosingManage ? 'danger' : 'primary'}
          needsConnection
          isDisabled={level === currentLevel}
          isLoading={submission.isPending}
          onPress={submission.mutate}
        />
      }>
      {isLosingManage && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message="You will no longer manage this document, so you cannot undo this yourself."
        />
      )}
      <View className="-mx-3.5">
        {Object.values(PermissionLevel).map(value => (
          <ChoiceRow
            key={value}
            role="radio"
            title={LEVEL_LABELS[value]}
            caption={LEVEL_CAPTIONS[value]}
            isChecked={level === value}
            onPress={() => setLevel(value)}
          />
        ))}
        {currentLevel && (
          <ChoiceRow
            role="radio"
            title="Remove access"
            caption="Access given in another way stays"
            isChecked={level === null}
            onPress={() => setLevel(null)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
