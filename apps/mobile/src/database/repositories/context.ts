import type { Ports } from '@/ports';
import type { SqliteClient } from '@/ports/storage';

import type { ChangeLog } from '../changeLog';
import type { Database } from '../openDatabase';
import type { RunTransaction } from '../transactions';

export interface RepositoryContext {
  /** The connection under `database`, for the statements that Drizzle cannot run. */
  client: SqliteClient;
  database: Database;
  runTransaction: RunTransaction;
  changeLog: ChangeLog;
  ids: Ports['ids'];
}
