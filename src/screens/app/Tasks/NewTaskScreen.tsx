import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../components/skeleton/FormSkeleton';
import CurrentWorkspaceView from '../../../components/workspaces/CurrentWorkspaceView';
import {useAppServices} from '../../../hooks/useAppServices';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import type {TaskFields} from '../../../services/tasks/tasksService';
import type {RootScreenProps} from '../../../types/navigation';
import TaskForm from './TaskForm';

const EMPTY_FIELDS = {title: '', description: '', dueDate: null, status: 'todo', documentId: null} as const;

export default function NewTaskScreen({navigation}: RootScreenProps<'NewTask'>): ReactElement {
  const user = useCurrentUser();
  const {tasks, nativeServices} = useAppServices();

  function saveTask(fields: TaskFields): void {
    tasks.createTask(fields, user);
    nativeServices.toast.showMessage('Task created');
    navigation.popTo('Tasks', {scope: fields.assigneeId === user.id ? 'assignee' : 'creator'});
  }

  return (
    <ScreenLayout title="New task">
      <CurrentWorkspaceView skeleton={<FormSkeleton />}>
        {workspace => (
          <TaskForm
            isNew
            task={{...EMPTY_FIELDS, workspaceId: workspace.id, assigneeId: user.id, assigneeName: user.name}}
            onSave={saveTask}
          />
        )}
      </CurrentWorkspaceView>
    </ScreenLayout>
  );
}
