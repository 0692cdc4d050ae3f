import {expect, test} from 'vitest';
import {createFixture} from './fixture.ts';
import {getValue} from './keyPaths.ts';

const {admin, workspace, document, channel, dashboard, event} = await createFixture();

test.each([
  ['Organisation', '/admin/organisation', [], 'id name domain ssoType mfaRequired ipAllowList'],
  ['User', '/me', [], 'id orgId name email role active createdAt'],
  ['Device', '/admin/devices', ['items', 0], 'id userId platform model pushToken enrolledAt lastSeenAt status'],
  ['Workspace', '/workspaces', ['items', 0], 'id orgId name memberIds'],
  ['Dashboard', '/dashboards', ['items', 0], 'id orgId title widgetIds'],
  ['Widget', `/dashboards/${dashboard.id}`, ['widgets', 0], 'id metricKey type title unit'],
  ['Layout', `/dashboards/${dashboard.id}`, ['layout'], 'userId dashboardId widgetOrder hidden'],
  ['Folder', `/folders?workspaceId=${workspace.id}`, ['items', 0], 'id workspaceId parentId name'],
  ['Document', `/documents/${document.id}`, [], 'id folderId name mimeType currentVersion ownerId deletedAt'],
  [
    'DocumentVersion',
    `/documents/${document.id}/versions`,
    ['items', 0],
    'id documentId number storageKey sizeBytes previewKey uploadedBy uploadedAt',
  ],
  [
    'Permission',
    `/documents/${document.id}/permissions`,
    ['items', 0],
    'id documentId principalType principalId level',
  ],
  ['Channel', '/channels', ['items', 0], 'id workspaceId name kind memberIds'],
  [
    'Message',
    `/channels/${channel.id}/messages`,
    ['items', 0],
    'id channelId authorId body mentions attachmentDocId sentAt clientId status',
  ],
  ['Task', '/tasks', ['items', 0], 'id workspaceId title description assigneeId creatorId dueDate status documentId'],
  ['Event', `/events/${event.id}`, [], 'id workspaceId title start end attendeeIds channelId'],
  [
    'PurchaseOrder',
    '/purchase-orders',
    ['items', 0],
    'id number amount currency requesterId approverId status comment decidedAt',
  ],
  ['Notification', '/notifications', ['items', 0], 'id userId kind refId read createdAt'],
  ['AuditEntry', '/admin/audit-entries', ['items', 0], 'id orgId actorId action targetType targetId ip deviceId at'],
])('%s has every field of the data model', async (_entityName, path, keyPath, fieldNames) => {
  const {body} = await admin.get(path).expect(200);

  expect(Object.keys(getValue(body, keyPath))).toEqual(expect.arrayContaining(fieldNames.split(' ')));
});
