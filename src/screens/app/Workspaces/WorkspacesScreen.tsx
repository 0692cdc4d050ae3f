import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SplitLayout from '../../../components/layout/SplitLayout';
import FloatingButton from '../../../components/primitives/FloatingButton';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import NoSelectionState from '../../../components/states/NoSelectionState';
import QueryList from '../../../components/states/QueryList';
import NoWorkspaceState from '../../../components/workspaces/NoWorkspaceState';
import {useCurrentWorkspace, useWorkspaces} from '../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import type {RootScreenProps} from '../../../types/navigation';
import {formatCount, joinCaption} from '../../../utils/text';
import WorkspaceDetail from './WorkspaceDetail';

export default function WorkspacesScreen({navigation}: RootScreenProps<'Workspaces'>): ReactElement {
  const workspacesQuery = useWorkspaces();
  const currentWorkspace = useCurrentWorkspace();
  const {canCreateWorkspace} = useCurrentUser().capabilities;
  const {
    selection: selectedId,
    openDetail,
    clearSelection,
  } = useDetailSelection(workspaceId => navigation.navigate('Workspace', {workspaceId}));
  return (
    <ScreenLayout title="Workspaces">
      <SplitLayout
        detail={
          selectedId ? (
            <WorkspaceDetail key={selectedId} workspaceId={selectedId} onClose={clearSelection} />
          ) : (
            <NoSelectionState icon="account-group-outline" noun="workspace" />
          )
        }>
        <QueryList
          query={workspacesQuery}
          emptyState={<NoWorkspaceState />}
          renderItem={({id, name, memberIds, isMember}) => (
            <ListRow
              title={name}
              caption={joinCaption(formatCount(memberIds.length, 'member'), !isMember && 'You are not a member')}
              leading={<IconDisc icon="account-group-outline" tone={isMember ? 'accent' : 'neutral'} />}
              status={id === currentWorkspace?.id && {label: 'Current', tone: 'success'}}
              hasChevron
              isSelected={id === selectedId}
              onPress={() => openDetail(id)}
            />
          )}
        />
        {canCreateWorkspace && (
          <FloatingButton label="New workspace" needsConnection onPress={() => navigation.navigate('NewWorkspace')} />
        )}
      </SplitLayout>
    </ScreenLayout>
  );
}
