import {z} from 'zod';
import {dateOrInstantSchema, instantSchema} from '../../../http/schemas.ts';
import {metricKeySchema} from '../../metrics/schemas.ts';
import {aggregationSchema, widgetTypeSchema} from '../schemas.ts';

const rangeSchema = z.enum(['7d', '30d', '90d', '1y', 'all']).meta({id: 'RangeName'});
const bucketIntervalSchema = z.enum(['day', 'month', 'quarter', 'year']).meta({id: 'BucketInterval'});

export const periodQuerySchema = z.object({
  from: dateOrInstantSchema.optional().describe('The first day. An instant stands for the whole of its day'),
  to: dateOrInstantSchema.optional().describe('The last day, or the instant before which the last day lies'),
  range: rangeSchema.optional().describe('The length of the period when `from` is absent. Defaults to `all`'),
});

export const previewQuerySchema = periodQuerySchema.extend({
  metricKey: metricKeySchema,
  type: widgetTypeSchema,
  aggregation: aggregationSchema,
});

const seriesPointSchema = z
  .object({
    ts: instantSchema.describe('The start of `date`'),
    date: z.string().describe("The bucket's first day, or the last day on which a pie's label has a point"),
    value: z.number(),
    label: z.string().nullable(),
  })
  .meta({id: 'SeriesPoint'});

export const seriesSchema = z
  .object({
    points: z.array(seriesPointSchema).describe('One per bucket that has data, or one per label for a pie'),
    bucketInterval: bucketIntervalSchema,
    from: z.string(),
    to: z.string(),
    currentValue: z.number().nullable(),
    previousValue: z.number().nullable().describe('For the same number of days before `from`'),
    omittedValue: z.number().nullable().describe("The total of a pie's smallest labels, when `points` leaves them out"),
    newestPointAt: instantSchema.nullable().describe('The newest point that is not in the future, in any period'),
    isNewestPointWholeDay: z.boolean().describe('Whether `newestPointAt` starts a day, as a point without a time does'),
  })
  .meta({id: 'WidgetSeries'});

export type RangeName = z.output<typeof rangeSchema>;
export type BucketInterval = z.output<typeof bucketIntervalSchema>;
export type PeriodQuery = z.output<typeof periodQuerySchema>;
export type PreviewQuery = z.output<typeof previewQuerySchema>;
export type WidgetSeries = z.input<typeof seriesSchema>;
