import type {Pool, PoolClient, QueryConfig, QueryResult} from 'pg';

/** Sends `queries` in one socket write. Each still runs in a transaction of its own. */
function sendQueries(client: PoolClient, queries: QueryConfig[]): Promise<QueryResult>[] {
  client.connection.stream.cork();
  const results = queries.map(query => client.query(query));
  client.connection.stream.uncork();
  return results;
}

/** As `pool.query` does, closes the connection after any error. */
async function releaseWhenSettled(client: PoolClient, results: Promise<QueryResult>[]): Promise<void> {
  const outcomes = await Promise.allSettled(results);
  client.release(outcomes.some(outcome => outcome.status === 'rejected'));
}

/** Like `pool.query`, except that all calls that are waiting for a connection share it, in order, for one round trip. */
export function createBatchingQuery(pool: Pool): (text: string, values?: unknown[]) => Promise<QueryResult> {
  let waitingQueries: QueryConfig[] = [];
  let batchResults: Promise<Promise<QueryResult>[]>;

  async function sendWaitingQueries(): Promise<Promise<QueryResult>[]> {
    const queries = waitingQueries;
    const client = await pool.connect().finally(() => {
      waitingQueries = [];
    });
    const results = sendQueries(client, queries);
    void releaseWhenSettled(client, results);
    return results;
  }

  return async (text, values) => {
    const index = waitingQueries.push({text, values}) - 1;
    if (index === 0) {
      batchResults = sendWaitingQueries();
    }
    return (await batchResults)[index] as Promise<QueryResult>;
  };
}
