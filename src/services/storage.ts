export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** Calls run in the order in which they were made. Each `sql` holds one statement with `?` placeholders. */
export interface SqlDatabase {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Applies all of the statements or none. */
  executeTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
