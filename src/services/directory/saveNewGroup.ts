interface GroupFields {
  name: string;
  memberIds?: string[];
}

/** The API calls for one kind of group: workspaces or channels. */
export interface GroupApi<NewGroup> {
  createGroup(newGroup: NewGroup): Promise<{id: string; name: string; memberIds: string[]}>;
  updateGroup(groupId: string, changes: {name: string}): Promise<unknown>;
  addMember(groupId: string, userId: string): Promise<unknown>;
  removeMember(groupId: string, userId: string): Promise<unknown>;
}

/** Resolves with the id. A repeated `clientId` returns the first request's group, so later edits are applied to it. */
export async function saveNewGroup<NewGroup extends GroupFields>(
  api: GroupApi<NewGroup>,
  newGroup: NewGroup,
  creatorId: string,
): Promise<string> {
  const name = newGroup.name.trim();
  const memberIds = [creatorId, ...(newGroup.memberIds ?? [])];
  const group = await api.createGroup(newGroup);
  if (group.name !== name) {
    await api.updateGroup(group.id, {name});
  }
  const addedIds = memberIds.filter(userId => !group.memberIds.includes(userId));
  const removedIds = group.memberIds.filter(userId => !memberIds.includes(userId));
  await Promise.all(addedIds.map(userId => api.addMember(group.id, userId)));
  await Promise.all(removedIds.map(userId => api.removeMember(group.id, userId)));
  return group.id;
}
