import {DrizzleQueryError} from 'drizzle-orm';

export function describeError(error: unknown): string {
  // Drizzle's own message repeats the query parameters.
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Ends the process with `error`'s message and no stack trace. */
export function reportFatalError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
