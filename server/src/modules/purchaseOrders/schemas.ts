import {z} from 'zod';
import {orderActionEnum, orderStatusEnum} from '../../db/schema/purchaseOrders.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {booleanTextSchema, idSchema, instantSchema, nameSchema, textSchema} from '../../http/schemas.ts';

const orderStatusSchema = z.enum(orderStatusEnum.enumValues).meta({id: 'PurchaseOrderStatus'});

export const currencySchema = z
  .object({code: z.string(), name: z.string(), minorUnits: z.int()})
  .meta({id: 'Currency'});

export const purchaseOrderSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    supplier: z.string(),
    description: z.string(),
    amount: z.string(),
    currency: z.string(),
    requesterId: idSchema,
    requesterName: z.string(),
    approverId: idSchema,
    approverName: z.string(),
    attachmentDocId: idSchema.nullable(),
    attachmentName: z.string().nullable(),
    status: orderStatusSchema,
    comment: z.string().nullable(),
    createdAt: instantSchema,
    decidedAt: instantSchema.nullable(),
    capabilities: z.object({canDecide: z.boolean(), canReassign: z.boolean()}),
  })
  .meta({id: 'PurchaseOrder'});

const historyEntrySchema = z
  .object({
    action: z.enum(orderActionEnum.enumValues).meta({id: 'PurchaseOrderAction'}),
    actorName: z.string(),
    approverName: z.string(),
    at: instantSchema,
  })
  .meta({id: 'PurchaseOrderHistoryEntry'});

export const orderWithHistorySchema = z
  .object({...purchaseOrderSchema.shape, history: z.array(historyEntrySchema)})
  .meta({id: 'PurchaseOrderWithHistory'});

export const newOrderSchema = z
  .object({
    clientId: idSchema.optional(),
    supplier: nameSchema,
    description: textSchema,
    amount: z
      .string()
      .regex(/^\d{1,15}(\.\d{1,15})?$/, 'must be a decimal string with at most 15 integer digits, such as "1250.50"')
      .refine(amount => /[1-9]/.test(amount), 'must be greater than 0'),
    currency: z.string().toUpperCase().length(3),
    approverId: idSchema,
    attachmentDocId: idSchema.nullish(),
  })
  .meta({id: 'NewPurchaseOrder'});

export const decisionSchema = z
  .object({status: z.enum(['approved', 'rejected']), comment: textSchema.nullish()})
  .refine(({status, comment}) => status === 'approved' || Boolean(comment), {
    path: ['comment'],
    message: 'must not be empty when status is "rejected"',
  })
  .meta({id: 'PurchaseOrderDecision'});

export const reassignmentSchema = z.object({approverId: idSchema}).meta({id: 'PurchaseOrderReassignment'});

export const orderQuerySchema = pageQuerySchema.extend({
  status: orderStatusSchema.optional(),
  isDecided: booleanTextSchema.optional(),
  requesterId: idSchema.optional(),
  approverId: idSchema.optional(),
});

export const approvalCountSchema = z.object({count: z.int()}).meta({id: 'ApprovalCount'});

export type Currency = z.input<typeof currencySchema>;
export type PurchaseOrder = z.input<typeof purchaseOrderSchema>;
export type PurchaseOrderWithHistory = z.input<typeof orderWithHistorySchema>;
export type NewPurchaseOrder = z.output<typeof newOrderSchema>;
export type Decision = z.output<typeof decisionSchema>;
export type OrderQuery = z.output<typeof orderQuerySchema>;
