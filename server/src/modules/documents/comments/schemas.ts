import {z} from 'zod';
import {idSchema, instantSchema, textSchema} from '../../../http/schemas.ts';
import {MAX_MENTION_COUNT} from '../../../limits.ts';
import {userReferenceSchema} from '../../users/schemas.ts';

export const commentSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    clientId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    body: z.string().meta({description: 'Empty once the comment is deleted'}),
    mentions: z.array(idSchema),
    mentionedUsers: z.array(userReferenceSchema),
    createdAt: instantSchema,
  })
  .meta({id: 'DocumentComment'});

export const newCommentSchema = z
  .object({clientId: idSchema, body: textSchema.min(1), mentions: z.array(idSchema).max(MAX_MENTION_COUNT).default([])})
  .meta({id: 'NewDocumentComment'});

export type DocumentComment = z.input<typeof commentSchema>;
export type NewComment = z.output<typeof newCommentSchema>;
