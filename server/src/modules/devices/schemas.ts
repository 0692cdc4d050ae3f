import {z} from 'zod';
import {deviceStatusEnum} from '../../db/schema/accounts.ts';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.ts';
import {idSchema, instantSchema, searchTextSchema} from '../../http/schemas.ts';

const deviceStatusSchema = z.enum(deviceStatusEnum.enumValues).meta({id: 'DeviceStatus'});

export const deviceSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    userName: z.string(),
    platform: z.string(),
    model: z.string(),
    pushToken: z.string().nullable(),
    enrolledAt: instantSchema,
    lastSeenAt: instantSchema,
    status: deviceStatusSchema,
    isCurrent: z.boolean().describe('Whether this device made the request'),
  })
  .meta({id: 'Device'});

export const devicePageSchema = createPageSchema('DevicePage', deviceSchema);

export const deviceQuerySchema = pageQuerySchema.extend({
  query: searchTextSchema.optional(),
  userId: idSchema.optional(),
  status: deviceStatusSchema.optional(),
});

export type Device = z.input<typeof deviceSchema>;
export type DeviceQuery = z.output<typeof deviceQuerySchema>;
