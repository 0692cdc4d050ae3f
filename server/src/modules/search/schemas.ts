import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, instantSchema, searchTextSchema} from '../../http/schemas.ts';
import {eventSchema} from '../events/schemas.ts';
import {purchaseOrderSchema} from '../purchaseOrders/schemas.ts';
import {taskSchema} from '../tasks/schemas.ts';

const targetTypeSchema = z
  .enum(['user', 'document', 'message', 'task', 'event', 'purchase_order'])
  .meta({id: 'SearchTargetType'});

const textRangeSchema = z
  .object({start: z.int(), end: z.int()})
  .meta({id: 'TextRange', description: 'Offsets in UTF-16 code units; end is exclusive'});

const baseResultSchema = z.object({
  id: idSchema,
  title: z.string(),
  titleMatches: z.array(textRangeSchema),
  snippet: z.string().meta({description: 'Plain text around the match; empty when the target has only a title'}),
  snippetMatches: z.array(textRangeSchema),
});

export const searchResultSchema = z
  .discriminatedUnion('targetType', [
    baseResultSchema.extend({targetType: z.literal('user')}).meta({id: 'UserSearchResult'}),
    baseResultSchema
      .extend({
        targetType: z.literal('document'),
        isAttachment: z.boolean(),
        currentVersion: z.int(),
        updatedAt: instantSchema,
      })
      .meta({id: 'DocumentSearchResult'}),
    baseResultSchema
      .extend({
        targetType: z.literal('message'),
        channelId: idSchema,
        isDirect: z.boolean(),
        channelName: z.string().meta({description: "For a direct message, the other member's name"}),
        sequence: z.int(),
        sentAt: instantSchema,
      })
      .meta({id: 'MessageSearchResult', description: "The title is the author's name"}),
    baseResultSchema
      .extend({
        targetType: z.literal('task'),
        ...taskSchema.pick({status: true, dueDate: true, assigneeName: true}).shape,
      })
      .meta({id: 'TaskSearchResult'}),
    baseResultSchema
      .extend({targetType: z.literal('event'), isAllDay: z.boolean(), ...eventSchema.shape.firstOccurrence.shape})
      .meta({id: 'EventSearchResult', description: 'At its next occurrence, or else at its first'}),
    baseResultSchema
      .extend({
        targetType: z.literal('purchase_order'),
        ...purchaseOrderSchema.pick({status: true, amount: true, currency: true}).shape,
      })
      .meta({id: 'PurchaseOrderSearchResult'}),
  ])
  .meta({id: 'SearchResult'});

export const searchQuerySchema = pageQuerySchema.extend({
  query: searchTextSchema,
  targetType: targetTypeSchema.optional(),
  limitPerType: pageQuerySchema.shape.limit
    .unwrap()
    .optional()
    .meta({description: 'Returns only the first results of each type, as a single page'}),
});

export type SearchTargetType = z.output<typeof targetTypeSchema>;
export type TextRange = z.input<typeof textRangeSchema>;
export type SearchResult = z.input<typeof searchResultSchema>;
export type SearchQuery = z.output<typeof searchQuerySchema>;
