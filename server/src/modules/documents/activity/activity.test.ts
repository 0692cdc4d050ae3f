import {expect, test} from 'vitest';
import {listItems} from '../../../../test/clients.ts';
import {createTeamDocument} from '../../../../test/documentFactories.ts';

async function createSharedDocument() {
  const team = await createTeamDocument();
  await team.manager.post(`${team.documentPath}/shares`, {userIds: [team.admin.id], level: 'edit'});
  return {...team, activityPath: `${team.documentPath}/activity`};
}

test('the trail lists what happened, newest first', async () => {
  const {admin, manager, activityPath} = await createSharedDocument();

  expect(await listItems(manager, activityPath)).toMatchObject([
    {action: 'share', actorName: manager.name, principalName: admin.name},
    {action: 'permission_change', principalName: admin.name, level: 'edit'},
    {action: 'upload', versionNumber: 1},
  ]);
});

test('a reader who cannot set permissions sees no grant, address or device', async () => {
  const {member, activityPath} = await createSharedDocument();

  const [, permissionChange] = await listItems(member, activityPath);

  expect(Object.keys(permissionChange).sort()).toEqual(['action', 'actorId', 'actorName', 'at', 'id', 'principalType']);
});

test('the trail is hidden from a user without access', async () => {
  const {nonMember, activityPath} = await createSharedDocument();

  expect((await nonMember.get(activityPath)).status).toBe(404);
});
