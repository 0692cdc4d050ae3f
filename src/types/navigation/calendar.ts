export type CalendarStackParams = {
  Calendar: undefined;
  Event: {eventId: string; occurrenceStart?: string};
};
