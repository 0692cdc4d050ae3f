import {DrizzleQueryError} from 'drizzle-orm';
import {ApiError} from './http/ApiError.ts';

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

/** Returns a rejection handler that adds the names of the settings that the operator has to correct. */
export function attributeErrorTo(settingNames: string): (cause: unknown) => never {
  return cause => {
    throw new Error(`${settingNames}: ${describeError(cause instanceof ApiError ? cause.cause : cause)}`, {cause});
  };
}

/** Ends the process with `error`'s message and no stack trace. */
export function reportFatalError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
