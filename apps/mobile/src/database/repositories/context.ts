import type { ChangeLog } from '../changeLog';
import type { Database } from '../openDatabase';
import type { RunTransaction } from '../transactions';

export interface RepositoryContext {
  database: Database;
  runTransaction: RunTransaction;
  changeLog: ChangeLog;
}
