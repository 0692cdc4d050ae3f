import {definePreparedQuery, type Database} from './database.ts';

export type PlaceholderValues = Record<string, unknown>;

export interface Statement<Row> {
  execute(values: PlaceholderValues): Promise<Row[]>;
}

const getStatementsByKey = definePreparedQuery(() => new Map<string, Statement<unknown>>());

/** Like `definePreparedQuery`, for a query whose text varies. `key` must identify that text. */
export function getStatement<Row>(db: Database, key: string, prepareStatement: () => Statement<Row>): Statement<Row> {
  const statementsByKey = getStatementsByKey(db);
  const statement = statementsByKey.get(key) ?? prepareStatement();
  statementsByKey.set(key, statement);
  return statement as Statement<Row>;
}
