import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../components/skeleton/FormSkeleton';
import QueryView from '../../../components/states/QueryView';
import {keepLoadedRecord} from '../../../hooks/queries/records';
import {useTask} from '../../../hooks/queries/tasks';
import {useAppServices} from '../../../hooks/useAppServices';
import type {RootScreenProps} from '../../../types/navigation';
import TaskForm from './TaskForm';

export default function EditTaskScreen({navigation, route}: RootScreenProps<'EditTask'>): ReactElement {
  const {tasks} = useAppServices();
  const taskQuery = useTask(route.params.taskId);
  return (
    <ScreenLayout title="Edit task">
      <QueryView skeleton={<FormSkeleton />} query={keepLoadedRecord(taskQuery)}>
        {task => (
          <TaskForm
            task={task}
            onSave={(_fields, changedFields) => {
              tasks.updateTask(task, changedFields);
              navigation.goBack();
            }}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
