import {z} from 'zod';
import {channelKindEnum, REACTION_TYPES} from '../../db/schema/chat.ts';
import {errorResponseSchema} from '../../http/ApiError.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idListSchema, idSchema, instantSchema, nameSchema, searchTextSchema, textSchema} from '../../http/schemas.ts';
import {MAX_MENTION_COUNT} from '../../limits.ts';
import {userReferenceSchema} from '../users/schemas.ts';

const sequenceSchema = z.int32().min(0);
const sequenceParameterSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);
const mentionsSchema = z.array(idSchema).max(MAX_MENTION_COUNT);
const reactionTypeSchema = z.enum(REACTION_TYPES).meta({id: 'ReactionType'});

const messageSummarySchema = z
  .object({
    id: idSchema,
    sequence: z.int(),
    authorId: idSchema,
    authorName: z.string(),
    body: z.string().meta({description: 'The first 200 characters'}),
    hasAttachment: z.boolean(),
    isDeleted: z.boolean(),
  })
  .meta({id: 'MessageSummary'});

export const messageSchema = z
  .object({
    id: idSchema,
    channelId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    clientId: idSchema,
    status: z
      .enum(['pending', 'sent', 'failed'])
      .meta({description: 'Only a device holds pending and failed messages'}),
    sequence: z.int(),
    changeSequence: z.int(),
    body: z.string(),
    mentions: z.array(z.string()),
    mentionedUsers: z.array(userReferenceSchema),
    attachmentDocId: idSchema.nullable(),
    replyTo: messageSummarySchema.nullable(),
    reactions: z.array(z.object({type: reactionTypeSchema, userIds: z.array(z.string())}).meta({id: 'Reaction'})),
    sentAt: instantSchema,
    editedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
  })
  .meta({id: 'Message'});

export const channelSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema.nullable(),
    kind: z.enum(channelKindEnum.enumValues),
    name: z.string().meta({description: "For a direct channel, the other member's name"}),
    memberIds: z.array(z.string()),
    unreadCount: z.int(),
    readSequence: z.int(),
    lastSequence: z.int(),
    lastChangeSequence: z.int(),
    lastActivityAt: instantSchema,
    lastMessage: messageSummarySchema.nullable(),
    capabilities: z.object({canManage: z.boolean(), canLeave: z.boolean()}),
  })
  .meta({id: 'Channel'});

export const newChannelSchema = z
  .object({clientId: idSchema.optional(), workspaceId: idSchema, name: nameSchema, memberIds: idListSchema.default([])})
  .meta({id: 'NewChannel'});

export const newDirectChannelSchema = z.object({userId: idSchema}).meta({id: 'NewDirectChannel'});
export const channelChangesSchema = z.object({name: nameSchema}).meta({id: 'ChannelChanges'});
export const memberQuerySchema = pageQuerySchema.extend({query: searchTextSchema.optional()});

const newMessageShape = {
  clientId: idSchema,
  body: textSchema,
  mentions: mentionsSchema.optional(),
  attachmentDocId: idSchema.nullish(),
  replyToId: idSchema.nullish(),
};

export const newMessageSchema = z.object(newMessageShape).meta({id: 'NewMessage'});
export const socketMessageSchema = z.object({channelId: idSchema, ...newMessageShape});

export const messageAcknowledgementSchema = z.object({
  clientId: z.string().nullable(),
  message: messageSchema.optional(),
  error: errorResponseSchema.optional(),
});

export const messageChangesSchema = z
  .object({body: textSchema, mentions: mentionsSchema.optional()})
  .meta({id: 'MessageChanges'});

export const messageQuerySchema = pageQuerySchema.extend({
  beforeSequence: sequenceParameterSchema.optional(),
  aroundSequence: sequenceParameterSchema.optional(),
  afterChangeSequence: sequenceParameterSchema.optional(),
});

export const reactionParamsSchema = z.object({id: idSchema, type: reactionTypeSchema});
export const readMarkerSchema = z.object({sequence: sequenceSchema}).meta({id: 'ReadMarker'});
export const readPositionSchema = z.object({channelId: idSchema, sequence: sequenceSchema});

export type Channel = z.input<typeof channelSchema>;
export type Message = z.input<typeof messageSchema>;
export type MessageSummary = z.input<typeof messageSummarySchema>;
export type NewChannel = z.output<typeof newChannelSchema>;
export type MemberQuery = z.output<typeof memberQuerySchema>;
export type NewMessage = z.output<typeof socketMessageSchema>;
export type MessageChanges = z.output<typeof messageChangesSchema>;
export type MessageQuery = z.output<typeof messageQuerySchema>;
