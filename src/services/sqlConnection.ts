export type SqlValue = string | number | null;

/** One open SQLite connection. `src/database` adds transactions, pragmas and migrations. */
export interface SqlConnection {
  /** Runs one statement with bound `?` parameters and resolves to its rows, keyed by column. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<unknown[]>;
  close: () => void;
}
