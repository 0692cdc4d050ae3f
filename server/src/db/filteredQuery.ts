import {and, type SQL} from 'drizzle-orm';
import type {Database} from './database.ts';
import {getStatement, type PlaceholderValues, type Statement} from './statements.ts';

/**
 * Defines a query with optional filters. Each of `conditions` applies when the placeholder value of the same name is
 * defined. Each combination that is used becomes a prepared statement, with a plan of its own.
 *
 * The value `query` is search text. The best plan depends on that text, so its statements are left unnamed, which
 * makes PostgreSQL plan each execution.
 */
export function defineFilteredQuery<Row>(
  baseName: string,
  conditions: Record<string, SQL | undefined>,
  buildQuery: (db: Database, condition: SQL | undefined) => {prepare(name: string): Statement<Row>},
): (db: Database, values: PlaceholderValues) => Promise<Row[]> {
  return (db, values) => {
    const activeFlags = Object.keys(conditions).map(name => values[name] !== undefined);
    const key = `${baseName}_${activeFlags.map(Number).join('')}`;
    const statement = getStatement(db, key, () => {
      const activeConditions = Object.values(conditions).filter((_condition, index) => activeFlags[index]);
      return buildQuery(db, and(...activeConditions)).prepare(values.query === undefined ? key : '');
    });
    return statement.execute(values);
  };
}
