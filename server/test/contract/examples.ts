// A valid input for each operation. A new route that takes an id or a required field needs an entry here.
import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/settings.ts';
import {createUserGrant} from '../documentFactories.ts';
import {createDeviceDetails} from '../factories.ts';
import {POINT_INSTANT} from './fixture.ts';

function getPathParameters({operationId, pathTemplate}, fixture) {
  const idsByOperation = {
    restoreDocument: fixture.deletedDocument.id,
    appointDocumentManager: fixture.unmanagedDocument.id,
    resendInvitation: fixture.invitedUser.id,
  };
  const idsByCollection = {
    'api-keys': fixture.apiKey.id,
    channels: fixture.channel.id,
    dashboards: fixture.dashboard.id,
    devices: fixture.secondDeviceId,
    documents: fixture.document.id,
    events: fixture.event.id,
    folders: fixture.folder.id,
    messages: fixture.message.id,
    metrics: fixture.metric.id,
    'purchase-orders': fixture.order.id,
    tasks: fixture.task.id,
    users: fixture.colleague.id,
    versions: fixture.document.currentVersionId,
    widgets: fixture.widget.id,
    workspaces: fixture.workspace.id,
  };
  const parameters = {
    id: idsByOperation[operationId] ?? idsByCollection[/([\w-]+)\/{id}/.exec(pathTemplate)?.[1]],
    userId: fixture.colleague.id,
    commentId: fixture.comment.id,
    domain: fixture.organisation.domain,
    startDate: '2027-03-23',
    type: 'like',
  };
  return Object.fromEntries(Object.entries(parameters).filter(([name]) => pathTemplate.includes(`{${name}}`)));
}

function getQueries({admin, colleague, workspace, privateText}) {
  const clientId = randomUUID();
  return {
    cancelEvent: {clientId},
    cancelOccurrence: {clientId},
    deleteMetricPoint: {ts: POINT_INSTANT},
    deleteTask: {clientId},
    exportAuditEntries: {actorId: admin.id},
    listAuditEntries: {actorId: admin.id},
    listDevices: {userId: admin.id},
    listDocuments: {folderId: workspace.rootFolderId, workspaceId: workspace.id},
    listEvents: {from: '2027-03-01T00:00:00Z', to: '2027-04-01T00:00:00Z'},
    listFolders: {workspaceId: workspace.id},
    listPurchaseOrders: {requesterId: colleague.id, approverId: admin.id},
    listSearchResults: {query: privateText},
    listTasks: {workspaceId: workspace.id, assigneeId: admin.id, creatorId: admin.id},
    listUsers: {workspaceId: workspace.id},
    previewWidgetSeries: {metricKey: 'revenue', type: 'line', aggregation: 'sum'},
  };
}

function getSignInBodies({organisation: {domain}, admin: {email, refreshToken}}) {
  const device = createDeviceDetails();
  const mfaCode = '123456';
  return {
    changePassword: {currentPassword: TEST_PASSWORD, newPassword: 'another long password'},
    confirmAuthenticator: {mfaCode},
    confirmPasswordReset: {domain, email, resetCode: 'ABCDEFGHJK', password: 'another long password'},
    exchangeAuthorizationCode: {authorizationCode: 'a'.repeat(43), codeVerifier: 'b'.repeat(43), device},
    refreshSession: {refreshToken},
    removeAuthenticator: {mfaCode},
    replaceRecoveryCodes: {mfaCode},
    requestPasswordReset: {domain, email},
    signInWithPassword: {domain, email, password: TEST_PASSWORD, device},
    signOut: {refreshToken},
    startSignIn: {domain},
    updateAccount: {emailNotificationsEnabled: false},
    verifyMfaCode: {challengeId: randomUUID(), mfaCode},
  };
}

function getAdminBodies({organisation, manager, workspace, widget}) {
  const dashboard = {title: 'Sales', minimumRole: 'member', workspaceId: workspace.id};
  return {
    appointDocumentManager: {userId: manager.id},
    createApiKey: {name: 'Warehouse'},
    createDashboard: dashboard,
    createUser: {name: 'Ines Costa', email: `ines@${organisation.domain}`, role: 'member'},
    createWidget: {metricKey: 'revenue', type: 'kpi', title: 'Revenue', unit: '€', aggregation: 'sum'},
    decideDeletionRequest: {status: 'erased'},
    importMetricPoints: {metricKey: 'revenue', file: 'date,value\n2027-01-05,2\n'},
    importUsers: {workspaceId: workspace.id, file: `name,email\nInes Costa,ines@${organisation.domain}\n`},
    ingestMetricPoints: {points: [{metricKey: 'revenue', ts: POINT_INSTANT, value: 2, label: 'North'}]},
    updateDashboard: {...dashboard, widgetIds: [widget.id]},
    updateSsoSettings: {ssoType: 'password'},
  };
}

function getDocumentBodies({admin, colleague, workspace, folder, document}) {
  const clientId = randomUUID();
  const workspaceGrant = {principalType: 'workspace', principalId: workspace.id, level: 'view'};
  return {
    createDocumentComment: {clientId, body: `@${colleague.name}`, mentions: [colleague.id]},
    createFolder: {parentId: folder.id, name: 'Archive'},
    createWorkspace: {clientId, name: 'Finance', memberIds: [colleague.id]},
    recordDocumentView: {clientId, versionId: document.currentVersionId, viewedAt: new Date().toISOString()},
    replaceDocumentPermissions: {
      items: [createUserGrant(colleague, 'edit'), createUserGrant(admin, 'manage'), workspaceGrant],
    },
    shareDocument: {userIds: [colleague.id], level: 'edit'},
    updateDocument: {folderId: folder.id},
    updateFolder: {parentId: workspace.rootFolderId},
    uploadDocument: {clientId, folderId: folder.id, file: 'Quarterly notes'},
  };
}

function getTeamworkBodies({
  manager,
  colleague,
  workspace,
  document,
  attachment,
  channel,
  message,
  widget,
  notification,
}) {
  const clientId = randomUUID();
  const mention = {body: `@${colleague.name}`, mentions: [colleague.id]};
  const task = {clientId, title: 'Count stock', assigneeId: colleague.id, documentId: document.id};
  const event = {
    clientId,
    title: 'Review',
    start: '2027-03-22T08:30:00Z',
    end: '2027-03-22T09:00:00Z',
    timeZone: 'Europe/Paris',
    recurrence: {frequency: 'weekly', until: '2027-06-01'},
    attendeeIds: [colleague.id],
    channelId: channel.id,
  };
  const order = {clientId, supplier: 'Norrland', description: 'Racking', amount: '120.00', currency: 'EUR'};
  return {
    createChannel: {clientId, workspaceId: workspace.id, name: 'depot', memberIds: [colleague.id]},
    createEvent: {...event, workspaceId: workspace.id},
    createPurchaseOrder: {...order, approverId: manager.id, attachmentDocId: document.id},
    createTask: {...task, workspaceId: workspace.id},
    decidePurchaseOrder: {status: 'approved'},
    editMessage: mention,
    markChannelRead: {sequence: 1},
    markNotificationsRead: {notificationIds: [notification.id]},
    openDirectChannel: {userId: colleague.id},
    reassignPurchaseOrder: {approverId: manager.id},
    registerPushToken: {pushToken: 'token'},
    renameChannel: {name: 'depot'},
    saveDashboardLayout: {widgetOrder: [widget.id], hidden: [widget.id], pinnedWidgetIds: [widget.id]},
    sendMessage: {...mention, clientId, attachmentDocId: attachment.id, replyToId: message.id},
    updateEvent: event,
    updateTask: task,
  };
}

/** Returns `{path, query, body}`, which the fixture's `admin` can send. */
export function getExampleInput(operation, fixture) {
  const bodies = {
    ...getSignInBodies(fixture),
    ...getAdminBodies(fixture),
    ...getDocumentBodies(fixture),
    ...getTeamworkBodies(fixture),
  };
  return {
    path: getPathParameters(operation, fixture),
    query: getQueries(fixture)[operation.operationId],
    body: bodies[operation.operationId],
  };
}
