import type { Database, Statement } from 'sql.js';

import type { SqliteClient, SqlValue } from '@/ports/storage';

/** Adapts sql.js, which is SQLite itself. `beforeWrite` may throw to simulate a failure. */
export function createSqlJsClient(database: Database, beforeWrite?: () => void): SqliteClient {
  function readRows<Row>(
    source: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    if (/^\s*(insert|update|delete)\b/i.test(source)) beforeWrite?.();
    const statement = database.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execSync: (source) => void database.exec(source),
    prepareSync: (source) => ({
      executeSync(parameters) {
        const rows = readRows(source, parameters, (statement) => statement.getAsObject());
        return { changes: database.getRowsModified(), getAllSync: () => rows };
      },
      executeForRawResultSync(parameters) {
        const rows = readRows(source, parameters, (statement) => statement.get());
        return { getAllSync: () => rows };
      },
    }),
  };
}
