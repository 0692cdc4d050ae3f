import {z} from 'zod';
import {frequencyEnum} from '../../db/schema/events.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {
  dateOrInstantSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  timeRangeSchema,
  timeZoneSchema,
} from '../../http/schemas.ts';
import {userReferenceSchema} from '../users/schemas.ts';

const MAX_ATTENDEE_COUNT = 500;

const recurrenceSchema = z.object({
  frequency: z.enum(frequencyEnum.enumValues).meta({id: 'Frequency'}),
  until: z.iso.date().nullish().meta({description: 'The last date, in timeZone, on which an occurrence may start'}),
});

const periodSchema = z
  .object({
    start: instantSchema,
    end: instantSchema,
    startDate: z.iso.date().meta({description: 'The first date, in timeZone'}),
    endDate: z.iso.date().meta({description: 'The last date, in timeZone'}),
  })
  .meta({id: 'EventPeriod'});

/** An event at one of its occurrences. */
export const eventSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    title: z.string(),
    ...periodSchema.shape,
    firstOccurrence: periodSchema,
    timeZone: z.string(),
    isAllDay: z.boolean(),
    recurrence: recurrenceSchema.meta({id: 'Recurrence'}).nullable(),
    cancelledDates: z.array(z.iso.date()),
    isCancelled: z.boolean(),
    creatorId: idSchema,
    creatorName: z.string(),
    attendeeIds: z.array(z.string()),
    attendees: z.array(userReferenceSchema),
    channelId: idSchema.nullable(),
    channelName: z.string().nullable().meta({description: 'Null unless the caller is a member of the channel'}),
    capabilities: z.object({canEdit: z.boolean()}),
  })
  .meta({id: 'CalendarEvent'});

export const eventChangesSchema = z
  .object({
    clientId: idSchema,
    title: nameSchema,
    start: instantInputSchema,
    end: instantInputSchema,
    timeZone: timeZoneSchema,
    isAllDay: z.boolean().meta({description: 'Requires start and end to be midnights in timeZone'}),
    recurrence: recurrenceSchema
      .extend({until: dateOrInstantSchema.nullish().describe('The latest start: a date in timeZone, or an instant')})
      .nullable(),
    attendeeIds: z.array(idSchema).max(MAX_ATTENDEE_COUNT),
    channelId: idSchema.nullable(),
  })
  .partial()
  .meta({id: 'EventChanges'});

export const newEventSchema = z
  .object({
    ...eventChangesSchema.shape,
    workspaceId: idSchema,
    title: nameSchema,
    start: instantInputSchema,
    end: instantInputSchema,
    timeZone: timeZoneSchema,
  })
  .meta({id: 'NewEvent'});

export const eventRangeQuerySchema = pageQuerySchema.extend(timeRangeSchema.shape);
export const occurrenceQuerySchema = z.object({occurrenceStart: instantInputSchema.optional()});
export const occurrenceParamsSchema = z.object({id: idSchema, startDate: dateSchema});
export const cancellationSchema = z.object({clientId: idSchema.optional()});

export type Period = z.input<typeof periodSchema>;
export type CalendarEvent = z.input<typeof eventSchema>;
export type NewEvent = z.output<typeof newEventSchema>;
export type EventChanges = z.output<typeof eventChangesSchema>;
export type EventRangeQuery = z.output<typeof eventRangeQuerySchema>;
