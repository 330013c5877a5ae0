import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A connection to a host that failed over is never closed, and would otherwise occupy the pool indefinitely. */
const QUERY_TIMEOUT_MS = 60_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });

  // An 'error' event without a listener terminates the process. The pool emits it for idle clients, and a
  // checked-out client emits it itself.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls the transaction back, also when the connection is what failed.
    client.release(true);
    throw error;
  }
}

export function getOnlyRow<Row extends pg.QueryResultRow>(result: pg.QueryResult<Row>): Row {
  const [row] = result.rows;
  if (!row) throw new Error(`Expected 1 row from ${result.command}, received 0`);
  return row;
}
