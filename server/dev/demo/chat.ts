import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {DateTime, type DurationLike} from 'luxon';
import type {RequestContext} from '../../src/context.ts';
import {REACTION_TYPES} from '../../src/db/schema/chat.ts';
import {setReaction} from '../../src/modules/chat/changeMessage.ts';
import {createChannel, openDirectChannel} from '../../src/modules/chat/channels.ts';
import {markChannelRead} from '../../src/modules/chat/readPositions.ts';
import type {Channel, Message} from '../../src/modules/chat/schemas.ts';
import {sendMessage} from '../../src/modules/chat/sendMessage.ts';
import {uploadDocument} from '../../src/modules/documents/uploadDocument.ts';
import {createReportPdf} from '../reportPdf.ts';
import {CONVERSATIONS, type DemoConversation, type DemoMessage, type DemoTime} from './conversations.ts';
import type {DemoOrganisation} from './organisations.ts';

function toAge(time: DemoTime): DurationLike {
  if (typeof time === 'number') {
    return {minutes: time};
  }
  const [days, timeOfDay] = time;
  return DateTime.now().diff(DateTime.fromISO(timeOfDay).minus({days}));
}

async function openChannel(demo: DemoOrganisation, {channel, members}: DemoConversation): Promise<Channel> {
  const context = demo.createContext(members[0], {days: 45});
  if (!channel) {
    return (await openDirectChannel(context, demo.getUserId(members[1]))).entity;
  }
  const workspaceId = demo.workspaces[channel.workspace].id;
  const memberIds = members.map(demo.getUserId);
  return (await createChannel(context, {workspaceId, name: channel.name, memberIds})).entity;
}

async function uploadAttachment(context: RequestContext, title: string): Promise<string> {
  const content = Readable.from([await createReportPdf({title, pageCount: 2})]);
  return (await uploadDocument(context, {fields: {}, filename: `${title}.pdf`, content})).entity.id;
}

async function seedConversation(demo: DemoOrganisation, conversation: DemoConversation): Promise<void> {
  const {id: channelId} = await openChannel(demo, conversation);
  const members = conversation.members.map(username => demo.createContext(username).user);
  const messages: Message[] = [];

  async function seedMessage([author, time, body, extras = {}]: DemoMessage): Promise<Message> {
    const context = demo.createContext(author, toAge(time));
    const {entity: message} = await sendMessage(context, {
      channelId,
      clientId: randomUUID(),
      body,
      mentions: members.filter(member => body.includes(`@${member.name}`)).map(member => member.id),
      attachmentDocId: extras.attachmentTitle && (await uploadAttachment(context, extras.attachmentTitle)),
      replyToId: extras.replyOffset ? messages.at(extras.replyOffset)?.id : null,
    });
    for (const type of REACTION_TYPES) {
      for (const username of extras[type] ?? []) {
        await setReaction(demo.createContext(username), message.id, type, true);
      }
    }
    return message;
  }

  for (const demoMessage of conversation.messages) {
    messages.push(await seedMessage(demoMessage));
  }
  for (const username of conversation.members) {
    const readSequence = messages.length - (conversation.unreadCounts?.[username] ?? 0);
    await markChannelRead(demo.createContext(username), channelId, readSequence);
  }
}

export async function seedChat(demo: DemoOrganisation): Promise<void> {
  for (const conversation of CONVERSATIONS) {
    await seedConversation(demo, conversation);
  }
}
