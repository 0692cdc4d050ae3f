import {expect, test} from 'vitest';
import {listItems} from '../../../test/clients.ts';
import {createTestTeam} from '../../../test/factories.ts';
import {countBlockedQueries} from '../../../test/locks.ts';
import {postEvent} from '../../../test/planningFactories.ts';
import {testServer} from '../../../test/testServer.ts';
import {runTransaction} from '../../db/transaction.ts';
import {removeWorkspaceMember} from './members.ts';

/** Removes `user` from the workspace, and commits only once the request has ended or is waiting for a lock. */
async function sendDuringRemoval({admin, workspace}, user, request) {
  let responsePromise;
  await runTransaction({...testServer.dependencies, user: admin}, async transaction => {
    await removeWorkspaceMember(transaction, workspace.id, user.id);
    responsePromise = Promise.resolve(request);
    await expect.poll(() => Promise.race([responsePromise, countBlockedQueries()])).toBeTruthy();
  });
  return responsePromise;
}

test.each(['member', 'manager'])("a member's upload during the %s's removal grants them nothing", async userKey => {
  const team = await createTestTeam();

  await sendDuringRemoval(
    team,
    team[userKey],
    team.member.upload('/documents', {folderId: team.workspace.rootFolderId}),
  );

  expect(await listItems(team[userKey], '/documents/shared')).toEqual([]);
});

test("an event that is created during a user's removal cannot invite them", async () => {
  const team = await createTestTeam();
  const {manager, member, workspace} = team;

  const response = await sendDuringRemoval(team, member, postEvent(manager, workspace, {attendeeIds: [member.id]}));

  expect(response.body).toHaveProperty('fieldErrors.attendeeIds');
});

test("a channel that is created during a user's removal cannot include them", async () => {
  const team = await createTestTeam();
  const {manager, member, workspace} = team;
  const channel = {workspaceId: workspace.id, name: 'depot', memberIds: [member.id]};

  const response = await sendDuringRemoval(team, member, manager.post('/channels', channel));

  expect(response.body).toHaveProperty('fieldErrors.memberIds');
});
