import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasm from 'sql.js/dist/sql-wasm.wasm';

import type { SqlConnection } from '@/services/sqlConnection';

import { createSqlJsConnection, isWriteStatement } from '../fakes/sqlJsConnection';

const FILE_KEY = 'journal.sqlite';

/** SQLite in memory, copied to IndexedDB before each commit resolves. */
export async function openPersistentSqlConnection(): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasm).uri });
  const connection = createSqlJsConnection(sqlJs, await get<Uint8Array>(FILE_KEY));
  let isInTransaction = false;

  return {
    close: connection.close,
    execute: async (sql, parameters) => {
      const rows = await connection.execute(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
      const hasCommitted = sql === 'COMMIT' || (!isInTransaction && isWriteStatement(sql));
      if (hasCommitted) await set(FILE_KEY, connection.exportFile());
      return rows;
    },
  };
}
