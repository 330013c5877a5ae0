import { createTaskQueue } from '../../utils/createTaskQueue';
import { decodeRows } from './decodeRows';
import type { TableName } from './recordTables';

export type SqlValue = string | number | null;

/** The SQLite driver. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface DatabaseContext {
  accountId: string;
  createId(): string;
  /** Milliseconds since the epoch on this device's clock. */
  getDeviceTime(): number;
}

type CommitListener = (changedTables: ReadonlySet<TableName>) => void;

/** The handle that repositories take. It is either the queued connection or one open transaction. */
export interface Database extends DatabaseContext {
  /** Columns are decoded by name: see `decodeRows`. */
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  /** Runs a statement that modifies `tableName`. Synced fields are written through `writeRecords` instead. */
  writeTable(tableName: TableName, sql: string, parameters?: SqlValue[]): Promise<void>;
  /**
   * Runs `callback` in a transaction, or in the enclosing one. `callback` must use the handle that it receives:
   * the outer handle waits for the transaction to end.
   */
  runTransaction<Result>(callback: (database: Database) => Promise<Result>): Promise<Result>;
}

export interface RootDatabase extends Database {
  /** Calls `listener` after each commit that modified a table. Returns the function that unsubscribes. */
  subscribeToCommits(listener: CommitListener): () => void;
  close(): Promise<void>;
}

function createTransactionHandle(
  connection: SqlConnection,
  context: DatabaseContext,
  changedTables: Set<TableName>,
): Database {
  const handle: Database = {
    ...context,
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return decodeRows<Row>(await connection.executeStatement(sql, parameters));
    },
    async getFirst<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await handle.getAll<Row>(sql, parameters);
      return rows[0] ?? null;
    },
    async writeTable(tableName, sql, parameters = []) {
      await connection.executeStatement(sql, parameters);
      changedTables.add(tableName);
    },
    runTransaction: (callback) => callback(handle),
  };
  return handle;
}

/** Serializes all access through one queue: on a shared connection, a concurrent query would join the transaction. */
export function createDatabase(connection: SqlConnection, context: DatabaseContext): RootDatabase {
  const listeners = new Set<CommitListener>();
  const reader = createTransactionHandle(connection, context, new Set());
  const enqueueTask = createTaskQueue();

  async function runTransaction<Result>(callback: (database: Database) => Promise<Result>): Promise<Result> {
    const changedTables = new Set<TableName>();
    const result = await enqueueTask(async () => {
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        const callbackResult = await callback(createTransactionHandle(connection, context, changedTables));
        await connection.executeScript('COMMIT');
        return callbackResult;
      } catch (error) {
        // SQLite rolls back by itself on a full disk; the failed ROLLBACK must not replace that error.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
    return result;
  }

  return {
    ...context,
    getAll: (sql, parameters) => enqueueTask(() => reader.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueueTask(() => reader.getFirst(sql, parameters)),
    writeTable: (tableName, sql, parameters) =>
      runTransaction((handle) => handle.writeTable(tableName, sql, parameters)),
    runTransaction,
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
