import {createTestDocument, createTestTeam} from './factories.ts';

/** A team, and a document that its manager uploaded. The workspace has `view` on it. */
export async function createTeamDocument(fields = {}) {
  const team = await createTestTeam();
  const document = await createTestDocument(team.manager, team.workspace, fields);
  return {...team, document, documentPath: `/documents/${document.id}`};
}

export async function createTestFolder(user, parentId, name = 'Reports') {
  return (await user.post('/folders', {parentId, name}).expect(201)).body;
}

export function createUserGrant(user, level) {
  return {principalType: 'user', principalId: user.id, level};
}

/** Replaces the document's grants with `grants` and `manager`'s own. */
export function setTestGrants(manager, document, grants) {
  return manager
    .put(`/documents/${document.id}/permissions`, {items: [createUserGrant(manager, 'manage'), ...grants]})
    .expect(200);
}
