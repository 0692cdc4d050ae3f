import {randomUUID} from 'node:crypto';
import {createTestTeam} from './backend';

/** A test team whose channel "depot" holds `manager` and `member`. */
export async function createChatTeam() {
  const team = await createTestTeam();
  const {manager, member, workspace} = team;
  const channel = await manager.post('/channels', {workspaceId: workspace.id, name: 'depot', memberIds: [member.id]});
  return {...team, channel};
}

export function postMessage(user, channel, body, fields = {}) {
  return user.post(`/channels/${channel.id}/messages`, {clientId: randomUUID(), body, ...fields});
}

/** Posts "Message 1" to "Message `messageCount`". */
export async function postMessages(user, channel, messageCount) {
  for (let index = 1; index <= messageCount; index += 1) {
    await postMessage(user, channel, `Message ${index}`);
  }
}

/** Oldest first. */
export async function listServerMessages(user, channel) {
  const {items} = await user.get(`/channels/${channel.id}/messages?limit=200`);
  return items.reverse();
}
