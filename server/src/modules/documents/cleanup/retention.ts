import type {Clock} from '../../../context.ts';
import {DAY_MS} from '../../../plainDates.ts';

export const DELETED_DOCUMENT_RETENTION_MS = 30 * DAY_MS;

/** The message for an uploaded attachment can wait in the outbox of a device that is offline for 30 days. */
export const UNUSED_ATTACHMENT_RETENTION_MS = 45 * DAY_MS;

/** A file is stored before its row is committed. The margin also leaves time to notice a database that is out of date. */
export const ORPHANED_FILE_RETENTION_MS = 7 * DAY_MS;

/** Whatever dates from before the returned instant has outlived `retentionMs`. */
export function getCutoff(clock: Clock, retentionMs: number): Date {
  return new Date(clock.now().getTime() - retentionMs);
}
