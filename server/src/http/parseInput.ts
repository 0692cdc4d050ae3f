import type {z} from 'zod';
import {createFieldError, createFieldErrors} from './ApiError.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** PostgreSQL stores neither NUL nor a lone surrogate, so no input may contain one. */
function assertStorableText(value: unknown, field: string): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw createFieldError(field, 'must not contain NUL or a lone surrogate');
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableText(child, field ? `${field}.${key}` : key);
    }
  }
}

/** Parses `input`, or throws `validation_failed`. `inputName` labels an issue with the input as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName = 'body',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw createFieldErrors(issues.map(issue => [issue.path.join('.') || inputName, issue.message]));
  }
  assertStorableText(result.data, '');
  return result.data;
}
