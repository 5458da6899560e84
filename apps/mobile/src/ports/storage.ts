export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

export interface SqliteStatement {
  executeSync(parameters: SqlValue[]): { changes: number; getAllSync(): unknown[] };
  executeForRawResultSync(parameters: SqlValue[]): { getAllSync(): unknown[] };
}

/** The part of an expo-sqlite connection that Drizzle's driver calls. */
export interface SqliteClient {
  execSync(source: string): void;
  prepareSync(source: string): SqliteStatement;
}
