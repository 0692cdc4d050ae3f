import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Task, TaskStatus} from '../../api/generated';
import type {ColorToken} from '../../config/theme';
import {useUnsentChanges} from '../../hooks/queries/records';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {TASK_RECORD_TYPE} from '../../services/tasks/taskRecordType';
import {mergeClasses} from '../../utils/mergeClasses';
import {joinCaption} from '../../utils/text';
import Icon, {type IconName} from '../primitives/Icon';
import ListRow from '../primitives/ListRow';
import UnsentChangeChip from '../records/UnsentChangeChip';
import {formatDueDate, getTaskChip} from './taskLabels';
import {useChangeTaskStatus} from './useChangeTaskStatus';

const STATUS_ICONS: Record<TaskStatus, {name: IconName; color: ColorToken}> = {
  todo: {name: 'circle-outline', color: 'control-outline'},
  in_progress: {name: 'circle-slice-4', color: 'accent'},
  done: {name: 'check-circle', color: 'success'},
};

interface TaskRowProps {
  task: Task;
  onPress: () => void;
  isSelected?: boolean;
}

function formatColleague({assigneeId, assigneeName, creatorId, creatorName}: Task, userId: string): string | undefined {
  if (assigneeId !== userId) {
    return assigneeName;
  }
  return creatorId === userId ? undefined : `From ${creatorName}`;
}

export default function TaskRow({task, onPress, isSelected}: TaskRowProps): ReactElement {
  const user = useCurrentUser();
  const changeStatus = useChangeTaskStatus();
  const entries = useUnsentChanges(TASK_RECORD_TYPE, task.id);
  const canToggle = task.capabilities.canEdit && entries.every(entry => entry.status !== 'failed');
  const isDone = task.status === 'done';
  return (
    <View>
      <ListRow
        title={task.title}
        caption={joinCaption(task.dueDate && formatDueDate(task.dueDate), formatColleague(task, user.id))}
        // Leaves room for the checkbox, which is a control of its own.
        leading={<View className="w-7" />}
        status={getTaskChip(task)}
        isSelected={isSelected}
        onPress={onPress}>
        <UnsentChangeChip entries={entries} />
      </ListRow>
      <Pressable
        role="checkbox"
        aria-label={`Done: ${task.title}`}
        aria-checked={isDone}
        disabled={!canToggle}
        onPress={() => changeStatus(task, isDone ? 'todo' : 'done')}
        className={mergeClasses(
          'absolute bottom-0 left-0 top-0 w-[54px] items-center justify-center active:opacity-60',
          canToggle ? 'opacity-100' : 'opacity-40',
        )}>
        <Icon {...STATUS_ICONS[task.status]} size={26} />
      </Pressable>
    </View>
  );
}
