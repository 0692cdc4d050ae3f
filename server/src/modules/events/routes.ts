import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute, unwrapCreateResult} from '../../http/route.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {cancelEvent, cancelOccurrence} from './cancellation.ts';
import {buildIcs} from './ics/buildIcs.ts';
import {listOccurrences} from './listOccurrences.ts';
import {getEvent, getVisibleEvent} from './queries.ts';
import {
  cancellationSchema,
  eventChangesSchema,
  eventRangeQuerySchema,
  eventSchema,
  newEventSchema,
  occurrenceParamsSchema,
  occurrenceQuerySchema,
} from './schemas.ts';
import {createEvent, updateEvent} from './service.ts';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: "List the occurrences in the caller's workspaces that overlap a range of at most 400 days",
    query: eventRangeQuerySchema,
    response: createPageSchema('CalendarEventPage', eventSchema),
    handle: (context, {query}) => listOccurrences(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Create an event',
    body: newEventSchema,
    status: 201,
    response: eventSchema,
    handle: async (context, {body, response}) => unwrapCreateResult(response, await createEvent(context, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/events/:id',
    operationId: 'getEvent',
    summary: 'Get an event at its first occurrence, or at the one of occurrenceStart',
    params: idParamsSchema,
    query: occurrenceQuerySchema,
    response: eventSchema,
    handle: (context, {params, query}) => getEvent(context, params.id, query.occurrenceStart),
  }),
  defineRoute({
    method: 'patch',
    path: '/events/:id',
    operationId: 'updateEvent',
    summary: 'Change the given fields of an event, for all its occurrences',
    params: idParamsSchema,
    body: eventChangesSchema,
    response: eventSchema,
    handle: (context, {params, body}) => updateEvent(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:id',
    operationId: 'cancelEvent',
    summary: 'Cancel an event with all its occurrences',
    params: idParamsSchema,
    query: cancellationSchema,
    handle: (context, {params, query}) => cancelEvent(context, params.id, query.clientId),
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:id/occurrences/:startDate',
    operationId: 'cancelOccurrence',
    summary: 'Cancel one occurrence of an event',
    params: occurrenceParamsSchema,
    query: cancellationSchema,
    handle: (context, {params, query}) => cancelOccurrence(context, params.id, params.startDate, query.clientId),
  }),
  defineRoute({
    method: 'get',
    path: '/events/:id/ics',
    operationId: 'getEventIcs',
    summary: 'Download an event as an iCalendar file',
    params: idParamsSchema,
    responseContentType: 'text/calendar',
    async handle(context, {params, response}) {
      const content = buildIcs(await getVisibleEvent(context, params.id), context.clock.now());
      response.attachment('event.ics').send(content);
    },
  }),
];
