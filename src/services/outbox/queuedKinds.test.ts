import {waitFor} from '@testing-library/react-native';
import {disableSocket} from '../../../test/chatApp';
import {createChatTeam, postMessages} from '../../../test/chatBackend';
import {createTestDashboard} from '../../../test/dashboards';
import {uploadTestDocument} from '../../../test/documents';
import {createTestEvent, createTestTask} from '../../../test/planning';
import {createDevice} from '../../../test/renderApp';
import {useOutboxStore} from '../../stores/useOutboxStore';
import {getMonthRange} from '../../utils/eventPeriods';
import {createAppServices} from '../createAppServices';
import {createViewRecorder} from '../offline/viewRecords';

// Each function queues a change as the team's member. It returns the response that shows the change applied once.

function enqueueMessage({chat}, {channel}) {
  chat.enqueueMessage(channel, {body: 'Boarding', mentionedUsers: [], attachmentDocId: null, replyTo: null});
  return {path: `/channels/${channel.id}/messages`, expected: {items: [{body: 'Boarding'}]}};
}

async function enqueueComment({comments}, {manager, workspace}) {
  const document = await uploadTestDocument(manager, workspace);
  comments.enqueueComment(document, {text: 'Agreed', pickedUsers: []});
  return {path: `/documents/${document.id}/comments`, expected: {items: [{body: 'Agreed'}]}};
}

async function enqueueTaskEdit({tasks}, team) {
  tasks.updateTask(await createTestTask(team), {status: 'done'});
  return {path: '/tasks', expected: {items: [{status: 'done'}]}};
}

async function enqueueTaskDeletion({tasks}, team) {
  tasks.deleteTask(await createTestTask({...team, manager: team.member}));
  return {path: '/tasks', expected: {items: []}};
}

async function enqueueEditedNewEvent({events}, team) {
  events.createEvent({...(await createTestEvent(team)), title: 'Draft'}, team.member);
  events.updateEvent(useOutboxStore.getState().entries[0].payload.record, {title: 'Stand-up'});
  const path = `/events?${new URLSearchParams(getMonthRange(new Date()))}`;
  return {path, expected: {items: [{title: 'Stand-up'}, {title: 'Stand-up'}]}};
}

async function enqueueLayout({dashboards}, {admin, member}) {
  const {dashboard, costsWidget} = await createTestDashboard(admin);
  const path = `/dashboards/${dashboard.id}`;
  dashboards.changeLayout(await member.get(path), {hidden: [costsWidget.id]});
  return {path, expected: {layout: {hidden: [costsWidget.id]}}};
}

async function enqueueChannelMarker({chat}, {manager, channel}) {
  await postMessages(manager, channel, 3);
  chat.markChannelRead({channelId: channel.id, sequence: 2});
  return {path: '/channels', expected: {items: [{unreadCount: 1}]}};
}

async function enqueueNotificationMarker({notifications}, team) {
  await createTestTask(team);
  const {items} = await team.member.get('/notifications');
  notifications.markRead({notificationIds: [items[0].id]});
  return {path: '/notifications', expected: {items: [{read: true}]}};
}

async function enqueueUpload({uploads, nativeServices}, {workspace, device}) {
  device.setPickedFile('Notes.txt', 'Site notes');
  const {file} = await nativeServices.filePicker.pickFile('file');
  await uploads.enqueueUpload(file, {name: 'Notes.txt', folderId: workspace.rootFolderId, baseVersion: 0});
  return {path: `/documents?folderId=${workspace.rootFolderId}`, expected: {items: [{currentVersion: 1}]}};
}

async function enqueueViewRecord({outbox}, {admin, manager, workspace}) {
  const {id, currentVersionId} = await uploadTestDocument(manager, workspace);
  createViewRecorder(outbox)({id: currentVersionId, documentId: id});
  return {reader: admin, path: '/admin/audit-entries?action=view', expected: {items: [{targetId: id}]}};
}

let appServices;

async function restartServices({nativeServices, network}) {
  appServices?.stopApp();
  appServices = createAppServices(nativeServices, {serverUrl: network.url});
  await appServices.startApp();
}

beforeAll(() => void disableSocket());
afterEach(() => appServices.stopApp());

test.each([
  ['a message', enqueueMessage],
  ['a comment', enqueueComment],
  ['an edit to a task', enqueueTaskEdit],
  ['the deletion of a task', enqueueTaskDeletion],
  ['a new event with a later edit', enqueueEditedNewEvent],
  ['a layout', enqueueLayout],
  ["a channel's read marker", enqueueChannelMarker],
  ["a notification's read marker", enqueueNotificationMarker],
  ['an upload', enqueueUpload],
  ['a view record', enqueueViewRecord],
])('%s, queued before a restart, is applied once despite a lost response', async (_title, enqueueChange) => {
  const team = await createChatTeam();
  const device = await createDevice(team.member);
  await device.setAirplaneMode(true);
  await restartServices(device);
  const {reader = team.member, path, expected} = await enqueueChange(appServices, {...team, device});
  await restartServices(device);
  device.network.interceptRequests(/^(POST|PUT|PATCH|DELETE) /, ({dropResponse}) => dropResponse());

  await device.setAirplaneMode(false);

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  expect(await reader.get(path)).toMatchObject(expected);
});
