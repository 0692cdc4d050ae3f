import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {Task} from '../../../api/generated';
import ScrollContent from '../../../components/layout/ScrollContent';
import Button from '../../../components/primitives/Button';
import SegmentedControl from '../../../components/primitives/SegmentedControl';
import RecordCard, {type RecordField} from '../../../components/RecordCard';
import TextCard from '../../../components/records/TextCard';
import UnsentChangeNotice from '../../../components/records/UnsentChangeNotice';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import RecordSkeleton from '../../../components/skeleton/RecordSkeleton';
import QueryView from '../../../components/states/QueryView';
import {getTaskChip, TASK_STATUS_OPTIONS} from '../../../components/tasks/taskLabels';
import {useChangeTaskStatus} from '../../../components/tasks/useChangeTaskStatus';
import {useUnsentChanges} from '../../../hooks/queries/records';
import {useTask} from '../../../hooks/queries/tasks';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {useAppServices} from '../../../hooks/useAppServices';
import {TASK_RECORD_TYPE} from '../../../services/tasks/taskRecordType';
import {openSheet} from '../../../stores/useSheetStore';
import {formatDayAndTime, formatFullDate} from '../../../utils/dates';
import LinkedDocumentCard from './LinkedDocumentCard';

interface TaskDetailProps {
  taskId: string;
  /** Called when the task is deleted. */
  onClose: () => void;
}

function listTaskFields({assigneeName, creatorName, dueDate, createdAt, completedAt}: Task): RecordField[] {
  return [
    {icon: 'account-outline', label: 'Assignee', value: assigneeName},
    {icon: 'calendar-outline', label: 'Due date', value: dueDate ? formatFullDate(dueDate) : 'None'},
    {icon: 'account-arrow-right-outline', label: 'Created by', value: creatorName},
    {
      icon: 'clock-outline',
      label: completedAt ? 'Completed' : 'Created',
      value: formatDayAndTime(completedAt ?? createdAt),
    },
  ];
}

export default function TaskDetail({taskId, onClose}: TaskDetailProps): ReactElement {
  const navigation = useNavigation();
  const {tasks, nativeServices} = useAppServices();
  const taskQuery = useTask(taskId);
  const entries = useUnsentChanges(TASK_RECORD_TYPE, taskId);
  const workspaces = useJoinedWorkspaces();
  const changeStatus = useChangeTaskStatus();

  function confirmDeletion(task: Task): void {
    openSheet(
      <ConfirmActionSheet
        icon="trash-can-outline"
        isDestructive
        title="Delete this task?"
        message="It will be removed for everyone. This can't be undone."
        confirmLabel="Delete task"
        onConfirm={() => {
          tasks.deleteTask(task);
          nativeServices.toast.showMessage('Task deleted');
          onClose();
        }}
      />,
    );
  }

  return (
    <QueryView query={taskQuery} skeleton={<RecordSkeleton className="m-3" />}>
      {task => (
        <ScrollContent>
          <UnsentChangeNotice entries={entries} onRecordDiscarded={onClose} />
          <RecordCard
            title={task.title}
            caption={workspaces.find(workspace => workspace.id === task.workspaceId)?.name ?? ''}
            status={getTaskChip(task)}
            fields={listTaskFields(task)}
            actions={
              task.capabilities.canEdit && (
                <>
                  {task.capabilities.canDelete && (
                    <Button
                      variant="dangerSubtle"
                      icon="trash-can-outline"
                      label="Delete"
                      onPress={() => confirmDeletion(task)}
                    />
                  )}
                  <Button
                    icon="pencil-outline"
                    label="Edit"
                    onPress={() => navigation.navigate('EditTask', {taskId})}
                  />
                </>
              )
            }
          />
          {task.capabilities.canEdit && (
            <SegmentedControl
              segments={TASK_STATUS_OPTIONS}
              value={task.status}
              onChange={status => changeStatus(task, status)}
            />
          )}
          <TextCard title="Description" text={task.description} />
          {task.documentId && <LinkedDocumentCard documentId={task.documentId} />}
        </ScrollContent>
      )}
    </QueryView>
  );
}
