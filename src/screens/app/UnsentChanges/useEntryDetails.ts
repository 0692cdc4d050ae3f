import {useNavigation} from '@react-navigation/native';
import type {IconName} from '../../../components/primitives/Icon';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {EVENT_RECORD_TYPE} from '../../../services/calendar/eventRecordType';
import {MESSAGE_KIND} from '../../../services/chat/outboxKinds';
import {LAYOUT_KIND} from '../../../services/dashboards/dashboardsService';
import {COMMENT_KIND} from '../../../services/documents/commentsService';
import {UPLOAD_KIND} from '../../../services/documents/uploads';
import {TASK_RECORD_TYPE} from '../../../services/tasks/taskRecordType';
import type {OutboxEntry} from '../../../stores/useOutboxStore';

interface EntryDetails {
  icon: IconName;
  /** What the user typed. */
  text?: string;
  /** Opens the screen on which the change shows and can be corrected. */
  openItem?: () => void;
}

export function useEntryDetails(entry: OutboxEntry): EntryDetails {
  const navigation = useNavigation();
  const openTab = useOpenTab();

  if (MESSAGE_KIND.matchesEntry(entry)) {
    const {channelId, body} = entry.payload;
    return {icon: 'message-text-outline', text: body, openItem: () => navigation.navigate('Thread', {channelId})};
  }
  if (COMMENT_KIND.matchesEntry(entry)) {
    const {documentId, body} = entry.payload;
    const openItem = (): void => navigation.navigate('Document', {documentId, section: 'comments'});
    return {icon: 'comment-text-outline', text: body, openItem};
  }
  if (TASK_RECORD_TYPE.outboxKind.matchesEntry(entry)) {
    const taskId = entry.payload.record.id;
    return {icon: 'checkbox-marked-circle-outline', openItem: () => navigation.navigate('Task', {taskId})};
  }
  if (EVENT_RECORD_TYPE.outboxKind.matchesEntry(entry)) {
    const {id: eventId, start: occurrenceStart} = entry.payload.record;
    return {icon: 'calendar-clock', openItem: () => navigation.navigate('Event', {eventId, occurrenceStart})};
  }
  if (LAYOUT_KIND.matchesEntry(entry)) {
    const {dashboardId} = entry.payload;
    return {icon: 'chart-box-outline', openItem: () => navigation.navigate('Dashboard', {dashboardId})};
  }
  if (UPLOAD_KIND.matchesEntry(entry) && entry.payload.fields.folderId) {
    return {icon: 'file-upload-outline', openItem: () => openTab('Documents')};
  }
  return {icon: 'cloud-upload-outline'};
}
