import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  searchTextSchema,
} from '../../http/schemas.ts';
import {MAX_NAME_LENGTH} from '../../limits.ts';
import {BUILT_IN_PREFIX, isBuiltInKey} from './builtInKeys.ts';

export const MAX_ABSOLUTE_VALUE = 1e18;
const MAX_REQUEST_POINT_COUNT = 5000;

export const metricKeySchema = nameSchema.normalize();

export const writableKeySchema = metricKeySchema.refine(
  metricKey => !isBuiltInKey(metricKey),
  `must not start with "${BUILT_IN_PREFIX}"`,
);

export const valueSchema = z
  .union([z.number(), z.string().regex(/^-?\d+(\.\d+)?$/)], 'must be a number or a decimal string')
  .transform(Number)
  .refine(value => Math.abs(value) < MAX_ABSOLUTE_VALUE, 'must be between -1e18 and 1e18');

const labelSchema = z.string().trim().max(MAX_NAME_LENGTH).normalize();

const pointTimeSchema = z
  .union([z.iso.date(), z.iso.datetime({offset: true, local: true})], 'must be an ISO 8601 date or date-time')
  .refine(isoText => dateSchema.safeParse(isoText.split('T')[0]).success, 'must be a date in the years 1000 to 8999');

const newPointSchema = z
  .object({metricKey: writableKeySchema, ts: pointTimeSchema, value: valueSchema, label: labelSchema.nullish()})
  .meta({id: 'NewMetricPoint'});

export const pointBatchSchema = z
  .object({points: z.array(newPointSchema).max(MAX_REQUEST_POINT_COUNT)})
  .meta({id: 'MetricPointBatch'});

export const metricSchema = z
  .object({
    id: idSchema,
    key: z.string(),
    isBuiltIn: z.boolean(),
    lastDay: z.string().nullable().describe("The date of the last point, in the organisation's time zone"),
  })
  .meta({id: 'Metric'});

export const metricQuerySchema = pageQuerySchema.extend({query: searchTextSchema.optional()});

export const metricPointSchema = z
  .object({
    ts: instantSchema,
    date: z.string().describe("In the organisation's time zone"),
    time: z.string().nullable().describe("HH:mm in the organisation's time zone, or null for a point given as a date"),
    value: z.number(),
    label: z.string().nullable(),
  })
  .meta({id: 'MetricPoint'});

export const pointReferenceSchema = z.object({ts: instantInputSchema, label: labelSchema.default('')});

export const metricUpdateSchema = z.object({metricKey: z.string()});

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    secretSuffix: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
  })
  .meta({id: 'ApiKey'});

export const newApiKeySchema = z.object({name: nameSchema}).meta({id: 'NewApiKey'});
export const createdApiKeySchema = z.object({...apiKeySchema.shape, secret: z.string()}).meta({id: 'CreatedApiKey'});

export type NewMetricPoint = z.output<typeof newPointSchema>;
export type Metric = z.input<typeof metricSchema>;
export type MetricQuery = z.output<typeof metricQuerySchema>;
export type MetricPoint = z.input<typeof metricPointSchema>;
export type PointReference = z.output<typeof pointReferenceSchema>;
export type ApiKey = z.input<typeof apiKeySchema>;
export type CreatedApiKey = z.input<typeof createdApiKeySchema>;
