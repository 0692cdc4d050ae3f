import {DrizzleQueryError, sql, type Column, type Placeholder, type SQL, type SQLWrapper} from 'drizzle-orm';
import pg from 'pg';
import {definePreparedQuery, type Database} from './database.ts';

/** Returns the row of a query that always has one, such as `insert … returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('query returned 0 rows, expected 1');
  }
  return row;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError && error.cause.code === '23505';
}

/** Matches `column` against `ids` with one parameter, whatever their number. */
export function isAnyId(column: Column, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Like `containsText`, for a column whose values are already folded. */
export function containsFoldedText(column: SQLWrapper, text: string | Placeholder): SQL {
  return sql`${column} like to_contains_pattern(${text})`;
}

/** Matches rows whose `column` contains `text` literally, ignoring case and accents. */
export function containsText(column: SQLWrapper, text: string | Placeholder): SQL {
  return containsFoldedText(sql`fold_text(${column})`, text);
}

const getLockQuery = definePreparedQuery(db =>
  db
    .select({})
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder('key')}, 0))`)
    .prepare('lock_key'),
);

/** Takes an advisory lock on `key` until the transaction `db` ends. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await getLockQuery(db).execute({key});
}
