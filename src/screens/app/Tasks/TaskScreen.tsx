import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../types/navigation';
import TaskDetail from './TaskDetail';

export default function TaskScreen({navigation, route}: RootScreenProps<'Task'>): ReactElement {
  return (
    <ScreenLayout isNarrow title="Task">
      <TaskDetail taskId={route.params.taskId} onClose={navigation.goBack} />
    </ScreenLayout>
  );
}
