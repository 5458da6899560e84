import type { Database } from './openDatabase';

/** Runs synchronous `work` atomically. Calls may nest. */
export type RunTransaction = <Result>(work: () => Result) => Result;

/** `onCommit` is called after each outermost transaction has committed. */
export function createTransactionRunner(database: Database, onCommit: () => void): RunTransaction {
  let scope = database;

  function runInScope<Result>(work: () => Result): Result {
    const parentScope = scope;
    let workError: unknown;
    try {
      return parentScope.transaction((transaction) => {
        scope = transaction;
        try {
          return work();
        } catch (error) {
          workError = error;
          throw error;
        }
      });
    } catch (error) {
      // On a full disk SQLite rolls back by itself, and Drizzle's failed ROLLBACK hides the cause.
      throw workError ?? error;
    } finally {
      scope = parentScope;
    }
  }

  return (work) => {
    const result = runInScope(work);
    if (scope === database) onCommit();
    return result;
  };
}
