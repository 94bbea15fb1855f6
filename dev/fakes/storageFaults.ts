import type { SqlConnection } from '@/services/sqlConnection';

import type { ConditionsStore } from './conditions';
import { isWriteStatement } from './sqlJsConnection';

/** Makes `connection` fail as SQLite does under the `storage` condition. */
export function injectStorageFaults(
  connection: SqlConnection,
  conditions: ConditionsStore,
): SqlConnection {
  return {
    close: connection.close,
    execute: async (sql, parameters) => {
      const { storage } = conditions.getState();
      if (storage === 'unreadable') throw new Error('disk I/O error');
      if (storage === 'full' && isWriteStatement(sql)) throw new Error('database or disk is full');
      return connection.execute(sql, parameters);
    },
  };
}
