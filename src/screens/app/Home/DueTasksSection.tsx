import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import SectionTitle from '../../../components/primitives/SectionTitle';
import Text from '../../../components/primitives/Text';
import TaskRow from '../../../components/tasks/TaskRow';
import type {DueTasks} from '../../../hooks/queries/home';

const MAX_ROW_COUNT = 5;

interface DueTasksSectionProps {
  dueTasks: DueTasks;
}

export default function DueTasksSection({dueTasks: {items, hasMore}}: DueTasksSectionProps): ReactElement {
  const navigation = useNavigation();
  const hiddenCount = items.length - MAX_ROW_COUNT;

  return (
    <View className="gap-3">
      <SectionTitle>Due in the next 7 days</SectionTitle>
      <RowGroup link={{label: 'View all tasks', onPress: () => navigation.navigate('Tasks')}}>
        {items.slice(0, MAX_ROW_COUNT).map(task => (
          <TaskRow key={task.id} task={task} onPress={() => navigation.navigate('Task', {taskId: task.id})} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" className="p-2.5 text-center">
            {`${hiddenCount}${hasMore ? '+' : ''} more due`}
          </Text>
        )}
        {items.length === 0 && (
          <ListRow
            title="Nothing is due"
            caption="Add a task"
            leading={<IconDisc icon="check" tone="success" />}
            hasChevron
            onPress={() => navigation.navigate('NewTask')}
          />
        )}
      </RowGroup>
    </View>
  );
}
