import type { Ports } from '@/ports';

import type { ChangeLog } from '../changeLog';
import type { Database } from '../openDatabase';
import type { RunTransaction } from '../transactions';

export interface RepositoryContext {
  database: Database;
  runTransaction: RunTransaction;
  changeLog: ChangeLog;
  ids: Ports['ids'];
}
