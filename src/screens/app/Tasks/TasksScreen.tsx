import {useState, type ReactElement} from 'react';
import ListToolbar from '../../../components/layout/ListToolbar';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SplitLayout from '../../../components/layout/SplitLayout';
import FloatingButton from '../../../components/primitives/FloatingButton';
import IconButton from '../../../components/primitives/IconButton';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import ListFilterSheet from '../../../components/sheets/ListFilterSheet';
import NoSelectionState from '../../../components/states/NoSelectionState';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {openSheet} from '../../../stores/useSheetStore';
import type {RootScreenProps} from '../../../types/navigation';
import NoTasksState from './NoTasksState';
import TaskDetail from './TaskDetail';
import TaskList from './TaskList';
import {createFilterGroups, SCOPE_SEGMENTS, toTaskFilter, type TaskChoices} from './taskListOptions';

export default function TasksScreen({navigation, route}: RootScreenProps<'Tasks'>): ReactElement {
  const scope = route.params?.scope ?? 'assignee';
  const workspaces = useJoinedWorkspaces();
  const [choices, setChoices] = useState<TaskChoices>({});
  const filter = toTaskFilter(scope, choices, useCurrentUser().id);
  const {
    selection: selectedId,
    openDetail,
    clearSelection,
  } = useDetailSelection(taskId => navigation.navigate('Task', {taskId}));
  const isFiltered = Object.values(choices).some(Boolean);

  function openFilterSheet(): void {
    openSheet(
      <ListFilterSheet
        groups={createFilterGroups(workspaces)}
        filter={choices}
        defaultFilter={{}}
        onApply={setChoices}
      />,
    );
  }

  const detail = selectedId ? (
    <TaskDetail key={selectedId} taskId={selectedId} onClose={clearSelection} />
  ) : (
    <NoSelectionState icon="checkbox-marked-circle-outline" noun="task" />
  );

  return (
    <ScreenLayout
      title="Tasks"
      actions={
        workspaces.length > 0 && (
          <IconButton
            icon="filter-variant"
            label="Filter tasks"
            color="on-brand"
            hasDot={isFiltered}
            onPress={openFilterSheet}
          />
        )
      }>
      <CurrentWorkspaceView>
        {() => (
          <SplitLayout detail={detail}>
            <ListToolbar>
              <SegmentedControl
                segments={SCOPE_SEGMENTS}
                value={scope}
                onChange={newScope => navigation.setParams({scope: newScope})}
              />
            </ListToolbar>
            <TaskList
              filter={filter}
              emptyState={<NoTasksState scope={scope} isFiltered={isFiltered} onClearFilter={() => setChoices({})} />}
              selectedId={selectedId}
              onOpen={openDetail}
            />
            <FloatingButton label="New task" onPress={() => navigation.navigate('NewTask')} />
          </SplitLayout>
        )}
      </CurrentWorkspaceView>
    </ScreenLayout>
  );
}
