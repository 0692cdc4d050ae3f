import {randomUUID} from 'node:crypto';
import {createTestAttachment} from '../attachmentFactories.ts';
import {sendTestMessage} from '../chatFactories.ts';
import {listItems} from '../clients.ts';
import {createTestDashboard, createTestWidget, fetchFirstMetric, postPoints} from '../dashboardFactories.ts';
import {createTestFolder, createUserGrant, setTestGrants} from '../documentFactories.ts';
import {
  createTestDocument,
  createTestOrganisation,
  createTestUser,
  createTestWorkspace,
  signInTestUser,
  updateTestUser,
} from '../factories.ts';
import {createTestEvent, createTestTask, postOrder} from '../planningFactories.ts';

export const POINT_INSTANT = '2027-01-04T00:00:00Z';

async function createEntity(user, path, body) {
  return (await user.post(path, body).expect(201)).body;
}

async function createDocuments({organisation, admin, colleague, workspace, privateText}) {
  const uploadDocument = (user, suffix) =>
    createTestDocument(user, workspace, {name: `${privateText} ${suffix}.txt`, content: privateText});
  const document = await uploadDocument(admin, 'current');
  await setTestGrants(admin, document, [createUserGrant(colleague, 'view')]);

  const deletedDocument = await uploadDocument(admin, 'deleted');
  await admin.delete(`/documents/${deletedDocument.id}`).expect(204);

  const formerManager = await createTestUser(organisation, 'manager');
  await admin.put(`/workspaces/${workspace.id}/members/${formerManager.id}`).expect(204);
  const unmanagedDocument = await uploadDocument(formerManager, 'unmanaged');
  await updateTestUser(formerManager, {active: false});

  return {
    document,
    deletedDocument,
    unmanagedDocument,
    folder: await createTestFolder(admin, workspace.rootFolderId, privateText),
    attachment: await createTestAttachment(admin, {content: privateText}),
    comment: await createEntity(admin, `/documents/${document.id}/comments`, {
      clientId: randomUUID(),
      body: privateText,
    }),
  };
}

async function createChat({admin, colleague, workspace, privateText}) {
  const channel = await createEntity(admin, '/channels', {
    workspaceId: workspace.id,
    name: privateText,
    memberIds: [colleague.id],
  });
  return {channel, message: await sendTestMessage(admin, channel, {body: privateText})};
}

async function createPlanning({admin, colleague, workspace, privateText}) {
  return {
    task: await createTestTask(admin, workspace, {title: privateText}),
    event: await createTestEvent(admin, workspace, {title: privateText, recurrence: {frequency: 'daily'}}),
    order: (await postOrder(colleague, admin, {supplier: privateText}).expect(201)).body,
    notification: (await listItems(admin, '/notifications'))[0],
  };
}

async function createDashboards({admin, workspace, privateText}) {
  const dashboard = await createTestDashboard(admin, {title: privateText, workspaceId: workspace.id});
  await postPoints(admin, [[POINT_INSTANT, 1]]).expect(204);
  return {
    dashboard,
    widget: await createTestWidget(admin, {dashboardId: dashboard.id, title: privateText}),
    metric: await fetchFirstMetric(admin),
    apiKey: await createEntity(admin, '/admin/api-keys', {name: 'Ledger'}),
  };
}

/**
 * An organisation with one entity of every type, all of which `admin` may change.
 * `privateText` is in the name or content of each entity that only `admin` and `colleague` take part in.
 */
export async function createFixture() {
  const organisation = await createTestOrganisation();
  const [admin, manager, colleague] = await Promise.all(
    ['admin', 'manager', 'member'].map(role => createTestUser(organisation, role)),
  );
  await colleague.put('/me/deletion-request');
  const privateText = `confidential${randomUUID().slice(0, 8)}`;
  const workspace = await createTestWorkspace(admin, [colleague], privateText);
  const team = {organisation, admin, manager, colleague, workspace, privateText};
  return {
    ...team,
    invitedUser: await createTestUser(organisation, 'member', {passwordHash: null}),
    secondDeviceId: (await signInTestUser(admin)).deviceId,
    ...(await createDocuments(team)),
    ...(await createChat(team)),
    ...(await createPlanning(team)),
    ...(await createDashboards(team)),
  };
}
