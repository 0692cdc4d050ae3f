import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type DestinationStream, type Logger} from 'pino';

/** Keeps only fields that hold no user data: Drizzle's message and pg's `detail` both repeat query parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause)};
  }
  if (!(error instanceof Error)) {
    return {message: String(error)};
  }
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({error}, message)`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({level, errorKey: 'error', serializers: {error: serializeError}}, destination);
}
