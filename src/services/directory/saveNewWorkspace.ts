import {
  addWorkspaceMember,
  createWorkspace,
  removeWorkspaceMember,
  updateWorkspace,
  type NewWorkspace,
} from '../../api/generated';
import {compareIds} from '../../utils/changes';

/** Resolves with the id. A repeated `clientId` returns the first request's workspace, so later edits are applied to it. */
export async function saveNewWorkspace(newWorkspace: NewWorkspace, creatorId: string): Promise<string> {
  const {name, memberIds = []} = newWorkspace;
  const workspace = await createWorkspace(newWorkspace);
  const {addedIds, removedIds} = compareIds(workspace.memberIds, [creatorId, ...memberIds]);
  if (workspace.name !== name.trim()) {
    await updateWorkspace(workspace.id, {name});
  }
  await Promise.all(addedIds.map(userId => addWorkspaceMember(workspace.id, userId)));
  await Promise.all(removedIds.map(userId => removeWorkspaceMember(workspace.id, userId)));
  return workspace.id;
}
