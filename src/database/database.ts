import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

export interface SqlExecutor {
  /** `Row` is the statement's result shape, which the STRICT tables guarantee. */
  execute: <Row = never>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction: <Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

async function runTransaction<Result>(
  executor: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
    // fails, and its error must not replace the cause.
    await Promise.allSettled([executor.execute('ROLLBACK')]);
    throw error;
  }
}

/** Runs statements and transactions in call order, so none executes inside another transaction. */
export function createDatabase(connection: SqlConnection): Database {
  // Rows are typed, not validated: zod checks each value before it is written.
  const executor = connection as SqlExecutor;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    execute: (sql, parameters) => enqueueTask(() => executor.execute(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runTransaction(executor, operation)),
  };
}
