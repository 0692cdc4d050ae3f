import {
  addChannelMember,
  createChannel,
  removeChannelMember,
  renameChannel,
  type NewChannel,
} from '../../api/generated';
import {compareIds} from '../../utils/changes';

/** Resolves with the id. A repeated `clientId` returns the first request's channel, so later edits are applied to it. */
export async function saveNewChannel(newChannel: NewChannel, creatorId: string): Promise<string> {
  const {name, memberIds = []} = newChannel;
  const channel = await createChannel(newChannel);
  const {addedIds, removedIds} = compareIds(channel.memberIds, [creatorId, ...memberIds]);
  if (channel.name !== name.trim()) {
    await renameChannel(channel.id, {name});
  }
  await Promise.all(addedIds.map(userId => addChannelMember(channel.id, userId)));
  await Promise.all(removedIds.map(userId => removeChannelMember(channel.id, userId)));
  return channel.id;
}
