import { inArray, sql } from 'drizzle-orm';

import { readPragma } from '../openDatabase';
import { reservedSpace, sessions, UNFINISHED_STATES } from '../schema';
import type { RepositoryContext } from './context';

/** About twelve hours of a recording's points. */
const RESERVED_BYTE_COUNT = 8 * 1024 * 1024;
/** Bounds the duration of one `releaseFreePages`. */
const MAX_RELEASED_PAGE_COUNT = 256;
const INCREMENTAL_AUTO_VACUUM = 2;

/** Manages the size of the database file. Call no method inside a transaction. */
export interface StorageRepository {
  /** Leaves free pages for a recording in the database, which a full disk cannot take. */
  reserveSpace(freeDiskByteCount: number): void;
  /** Returns some free pages, never the reserved ones, to the disk. Returns false if it has none. */
  releaseFreePages(): boolean;
  /**
   * Rewrites a file that release 1.0.0 created, which otherwise cannot release pages. It is atomic,
   * and blocks in proportion to the data. It does nothing during a recording, whose reserved space
   * it would discard.
   */
  enablePageRelease(): void;
}

export function createStorageRepository({
  client,
  database,
}: RepositoryContext): StorageRepository {
  const canReleasePages = (): boolean =>
    readPragma(database, 'auto_vacuum') === INCREMENTAL_AUTO_VACUUM;

  const isRecording = (): boolean =>
    database.select().from(sessions).where(inArray(sessions.state, UNFINISHED_STATES)).get() !==
    undefined;

  return {
    // SQLite reuses the pages of a deleted row, and shrinks neither its file nor its open log.
    reserveSpace(freeDiskByteCount) {
      // The row is written to the log and to the file. If both do not fit, no later write succeeds.
      const byteCount = Math.min(RESERVED_BYTE_COUNT, Math.floor(freeDiskByteCount / 3));
      database
        .insert(reservedSpace)
        .values({ padding: sql`zeroblob(${byteCount})` })
        .run();
      database.delete(reservedSpace).run();
    },

    releaseFreePages() {
      const reservedPageCount = RESERVED_BYTE_COUNT / readPragma(database, 'page_size');
      const releasablePageCount = readPragma(database, 'freelist_count') - reservedPageCount;
      if (releasablePageCount <= 0 || !canReleasePages()) return false;
      // The pragma frees one page a step, and only `execSync` runs every step. The file shrinks at
      // the checkpoint.
      const pageCount = Math.min(releasablePageCount, MAX_RELEASED_PAGE_COUNT);
      client.execSync(`PRAGMA incremental_vacuum(${pageCount}); PRAGMA wal_checkpoint`);
      return true;
    },

    enablePageRelease() {
      if (canReleasePages() || isRecording()) return;
      try {
        client.execSync('PRAGMA auto_vacuum = INCREMENTAL; VACUUM');
      } finally {
        // The log holds a copy of the database, even after a failure.
        client.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
      }
    },
  };
}
