import { randomUUID } from 'node:crypto';

import { createStandIns, type StandIns } from '@luffline/dev/standIns';
import { createManualClock, type ManualClock } from '@luffline/dev/standIns/clock';
import { createSqlJsClient } from '@luffline/dev/standIns/sqlite';
import { createMemoryStorage } from '@luffline/dev/standIns/storage';
import initSqlJs, { type Database } from 'sql.js';

import type { Ports } from '@/ports';
import type { Clock } from '@/ports/clock';
import { launchServices, type Services } from '@/services/launchServices';

import { START_T } from './buildTrack';

/** Limits the space that each recording reserves. sql.js keeps it in memory and writes it slowly. */
const FREE_DISK_BYTE_COUNT = 512 * 1024;

export interface TestPhone {
  services: Services;
  standIns: StandIns;
  clock: ManualClock;
  sqlite: Database;
  /** Makes every SQLite write fail as it does on a full disk. */
  setDiskFull(isDiskFull: boolean): void;
  /** Fills the disk with other files, so that SQLite can write only the pages that it has. */
  limitDatabaseSize(): void;
  /** Kills the process, and launches another on the same storage `downtimeMs` later. */
  restart(downtimeMs?: number): Promise<TestPhone>;
}

interface TestPhoneOptions {
  apiUrl?: string;
  /** Defaults to `START_T`. */
  startMs?: number;
  ports?: Partial<Ports>;
  /** The app's timeouts never fire, as on a locked Android phone. Native ticks still do. */
  areTimeoutsSuspended?: boolean;
  /** SQL that fills the database before the first launch. */
  databaseDump?: string;
}

interface Disk {
  database: Database;
  preferences: Map<string, string>;
  tokens: Map<string, string>;
}

function suspendTimeouts(clock: Clock): Clock {
  return { ...clock, scheduleTimeout: () => () => {}, yieldToUi: () => new Promise(() => {}) };
}

async function launchProcess(disk: Disk, options: TestPhoneOptions): Promise<TestPhone> {
  let writeError: Error | null = null;
  const clock = createManualClock(options.startMs ?? START_T);
  const standIns = createStandIns({
    apiUrl: options.apiUrl ?? null,
    clock,
    ids: { createId: randomUUID },
    openSqlite: async () =>
      createSqlJsClient(disk.database, () => {
        if (writeError) throw writeError;
      }),
    preferenceStorage: createMemoryStorage(disk.preferences),
    tokenStorage: createMemoryStorage(disk.tokens),
  });
  const appClock = options.areTimeoutsSuspended ? suspendTimeouts(clock) : clock;

  return {
    services: await launchServices({
      ...standIns,
      clock: appClock,
      getFreeDiskByteCount: () => FREE_DISK_BYTE_COUNT,
      ...options.ports,
    }),
    standIns,
    clock,
    sqlite: disk.database,
    setDiskFull(isDiskFull) {
      writeError = isDiskFull ? new Error('database or disk is full') : null;
    },
    // SQLite raises a lower limit to the current size.
    limitDatabaseSize: () => void disk.database.exec('PRAGMA max_page_count = 1'),
    restart(downtimeMs = 0) {
      // Promises of the killed process may still settle, so its writes must fail.
      writeError = new Error('write attempted by a killed process');
      const { database, preferences, tokens } = disk;
      return launchProcess(
        { database, preferences: new Map(preferences), tokens: new Map(tokens) },
        { ...options, startMs: clock.getTimeMs() + downtimeMs },
      );
    },
  };
}

/** Launches the app's services on stand-ins, a manual clock and a real SQLite. */
export async function launchTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  if (options.databaseDump) database.exec(options.databaseDump);
  return launchProcess({ database, preferences: new Map(), tokens: new Map() }, options);
}
