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
