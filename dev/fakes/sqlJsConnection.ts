import type { SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

const CONNECTION_PRAGMA = /^PRAGMA (?!user_version)\w+ =/;

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. It must not be called inside a transaction. */
  exportFile: () => Uint8Array;
}

export function isWriteStatement(sql: string): boolean {
  return !/^(SELECT|PRAGMA|BEGIN|COMMIT|ROLLBACK)/.test(sql);
}

/** Real SQLite, compiled to WebAssembly, on an in-memory copy of `file`. */
export function createSqlJsConnection(sqlJs: SqlJsStatic, file?: Uint8Array): SqlJsConnection {
  const database = new sqlJs.Database(file && Uint8Array.from(file));
  const pragmas: string[] = [];

  function listRows(sql: string, parameters: SqlValue[]): unknown[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: unknown[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      if (CONNECTION_PRAGMA.test(sql)) pragmas.push(sql);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execute: (sql, parameters = []) => Promise.resolve().then(() => listRows(sql, parameters)),
    close: () => database.close(),
    exportFile: () => {
      const exportedFile = database.export();
      // export() reopens the connection, which resets its pragmas.
      pragmas.splice(0).forEach((pragma) => listRows(pragma, []));
      return exportedFile;
    },
  };
}
