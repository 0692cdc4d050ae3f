import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {createTestTeam} from './factories.ts';

/** A test team whose `channel` holds `manager` and `member`. */
export async function createChatTeam() {
  const team = await createTestTeam();
  const {manager, member, workspace} = team;
  const response = await manager
    .post('/channels', {workspaceId: workspace.id, name: 'depot', memberIds: [member.id]})
    .expect(201);
  return {...team, channel: response.body};
}

export async function sendTestMessage(user, channel, fields = {}) {
  const response = await postMessage(user, channel, fields).expect(201);
  return response.body;
}

export function postMessage(user, channel, fields = {}) {
  return user.post(`/channels/${channel.id}/messages`, {clientId: randomUUID(), body: 'Hello', ...fields});
}

export async function sendTestMessages(user, channel, messageCount) {
  const messages = [];
  for (let index = 1; index <= messageCount; index += 1) {
    messages.push(await sendTestMessage(user, channel, {body: `Message ${index}`}));
  }
  return messages;
}

export async function listTestMessages(user, channel, query = {}) {
  const response = await user.get(`/channels/${channel.id}/messages`, query).expect(200);
  return response.body.items;
}

/** Emits `message:new` and resolves with its acknowledgement. */
export function emitMessage(socket, payload) {
  return new Promise(resolve => socket.once('message:ack', resolve).emit('message:new', payload));
}

export async function waitForEvents(socket, eventName, eventCount = 1) {
  await expect.poll(() => socket.getEvents(eventName).length).toBeGreaterThanOrEqual(eventCount);
  return socket.getEvents(eventName);
}
