import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {listItems} from '../../../test/clients.ts';
import {createTestDocument, createTestTeam, createTestWorkspace} from '../../../test/factories.ts';
import {db} from '../../../test/testServer.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {listDocumentReaderIds} from './readers.ts';

const LEVELS = ['view', 'edit', 'manage'];

const {admin, manager, member, nonMember, workspace} = await createTestTeam();
const users = [admin, manager, member, nonMember];
const workspaces = [workspace, await createTestWorkspace(admin, [member, nonMember], 'Sales')];
const document = await createTestDocument(manager, workspace);

const principals = [
  ...users.map(user => ({principalType: 'user', principalId: user.id, userIds: [user.id]})),
  ...workspaces.map(({id, memberIds}) => ({principalType: 'workspace', principalId: id, userIds: memberIds})),
  ...['member', 'manager', 'admin'].map(role => ({
    principalType: 'role',
    principalId: role,
    userIds: users.filter(user => user.role === role).map(user => user.id),
  })),
];

const grantsArbitrary = fc
  .subarray(principals, {maxLength: 6})
  .chain(chosen =>
    fc.tuple(...chosen.map(principal => fc.constantFrom(...LEVELS).map(level => ({...principal, level})))),
  );

function getHighestLevel(grants, user) {
  return LEVELS.findLast(level => grants.some(grant => grant.level === level && grant.userIds.includes(user.id)));
}

/** Stores random sets of grants, and calls `assertState` with the level that each set gives a random user. */
function assertForRandomGrants(assertState) {
  const isDeletedArbitrary = fc.nat(5).map(value => value === 5);
  const property = fc.asyncProperty(
    grantsArbitrary,
    fc.nat(users.length - 1),
    isDeletedArbitrary,
    async (grants, userIndex, isDeleted) => {
      await db
        .update(documents)
        .set({deletedAt: isDeleted ? new Date() : null})
        .where(eq(documents.id, document.id));
      await db.delete(permissions).where(eq(permissions.documentId, document.id));
      for (const grant of grants) {
        await db.insert(permissions).values({...grant, documentId: document.id, workspaceId: workspace.id});
      }
      const user = users[userIndex];
      await assertState({grants, user, expectedLevel: isDeleted ? undefined : getHighestLevel(grants, user)});
    },
  );
  return fc.assert(property, {seed: 20270108, numRuns: 100});
}

async function listLevels(user, path, query) {
  return (await listItems(user, path, query)).map(item => item.level);
}

test('the effective level is the highest grant', () =>
  assertForRandomGrants(async ({user, expectedLevel}) => {
    expect((await user.get(`/documents/${document.id}`)).body.level).toBe(expectedLevel);
  }));

test('the file is served only with a level', () =>
  assertForRandomGrants(async ({user, expectedLevel}) => {
    expect((await user.download(`/versions/${document.currentVersionId}/file`)).status).toBe(expectedLevel ? 200 : 404);
  }));

test.each([
  ['a folder', {folderId: workspace.rootFolderId}],
  ['a name search', {workspaceId: workspace.id, query: 'notes'}],
])('%s lists exactly what the user can open', (_title, query) =>
  assertForRandomGrants(async ({user, expectedLevel}) => {
    expect(await listLevels(user, '/documents', query)).toEqual(expectedLevel ? [expectedLevel] : []);
  }),
);

test('"Shared with me" lists exactly what the user can open in other workspaces', () =>
  assertForRandomGrants(async ({user, expectedLevel}) => {
    const isShared = expectedLevel && !workspace.memberIds.includes(user.id);

    expect(await listLevels(user, '/documents/shared')).toEqual(isShared ? [expectedLevel] : []);
  }));

test('changes are sent to exactly the users whom a grant covers', () =>
  assertForRandomGrants(async ({grants}) => {
    const expectedIds = new Set(grants.flatMap(grant => grant.userIds));

    expect(new Set(await listDocumentReaderIds({db}, document.id))).toEqual(expectedIds);
  }));
