import {getTableColumns, getTableName, sql} from 'drizzle-orm';
import type {PgTable} from 'drizzle-orm/pg-core';
import type {Database} from './database.ts';
import {getFirstRow} from './queries.ts';
import {getStatement, type PlaceholderValues} from './statements.ts';

/** An undefined value takes the column's default and null is written as such, so neither needs a placeholder. */
function getValueKind(value: unknown): 'default' | 'null' | 'placeholder' {
  if (value === undefined) {
    return 'default';
  }
  return value === null ? 'null' : 'placeholder';
}

/** Each combination of given columns becomes a prepared statement. */
function executeInsert(
  db: Database,
  table: PgTable,
  row: PlaceholderValues,
  conflictAction: 'fail' | 'skip',
): Promise<PgTable['$inferSelect'][]> {
  const columnKeys = Object.keys(getTableColumns(table));
  const signature = columnKeys.map(key => getValueKind(row[key]).charAt(0)).join('');
  const name = `insert_${getTableName(table)}_${conflictAction}_${signature}`;
  const statement = getStatement(db, name, () => {
    const entries = columnKeys.map(key => [
      key,
      getValueKind(row[key]) === 'placeholder' ? sql.placeholder(key) : row[key],
    ]);
    const insert = db.insert(table).values(Object.fromEntries(entries));
    return (conflictAction === 'skip' ? insert.onConflictDoNothing() : insert).returning().prepare(name);
  });
  return statement.execute(row);
}

export async function insertRow<Table extends PgTable>(
  db: Database,
  table: Table,
  row: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  return getFirstRow(await executeInsert(db, table, row, 'fail'));
}

/** Returns undefined, and inserts nothing, when `row` would violate a unique constraint. */
export async function insertRowIfAbsent<Table extends PgTable>(
  db: Database,
  table: Table,
  row: Table['$inferInsert'],
): Promise<Table['$inferSelect'] | undefined> {
  const [insertedRow] = await executeInsert(db, table, row, 'skip');
  return insertedRow;
}
