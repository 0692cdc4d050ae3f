export type CalendarStackParams = {
  /** `date` is the selected `YYYY-MM-DD` day. */
  Calendar: {date: string} | undefined;
  /** Without `occurrenceStart`, the next occurrence. */
  Event: {eventId: string; occurrenceStart?: string};
  NewEvent: {date: string};
  EditEvent: {eventId: string; occurrenceStart: string};
};
