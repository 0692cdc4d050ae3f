import {and, type SQL} from 'drizzle-orm';
import {definePreparedQuery, type Database} from './database.ts';

type PlaceholderValues = Record<string, unknown>;

interface Statement<Row> {
  execute(values: PlaceholderValues): Promise<Row[]>;
}

/**
 * Defines a query with optional filters. Each of `conditions` applies when the placeholder value of the same name is
 * defined. Each combination that is used becomes a prepared statement, with a plan of its own.
 */
export function defineFilteredQuery<Row>(
  baseName: string,
  conditions: Record<string, SQL | undefined>,
  buildQuery: (db: Database, condition: SQL | undefined) => {prepare(name: string): Statement<Row>},
): (db: Database, values: PlaceholderValues) => Promise<Row[]> {
  const getStatements = definePreparedQuery(() => new Map<string, Statement<Row>>());
  return (db, values) => {
    const activeFlags = Object.keys(conditions).map(name => values[name] !== undefined);
    const statementName = `${baseName}_${activeFlags.map(Number).join('')}`;
    let statement = getStatements(db).get(statementName);
    if (!statement) {
      const activeConditions = Object.values(conditions).filter((_condition, index) => activeFlags[index]);
      statement = buildQuery(db, and(...activeConditions)).prepare(statementName);
      getStatements(db).set(statementName, statement);
    }
    return statement.execute(values);
  };
}
