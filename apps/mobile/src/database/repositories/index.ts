import {
  coachMessages,
  dismissedRaces,
  marineRecords,
  markCorrections,
  periodCorrections,
  races,
  sessionNotes,
  startLines,
  windRecords,
  type CoachMessage,
  type DismissedRace,
  type Race,
  type SessionNote,
  type StoredMarineRecord,
  type StoredMarkCorrection,
  type StoredPeriodCorrection,
  type StoredStartLine,
  type StoredWindRecord,
} from '../schema';
import type { RunTransaction } from '../transactions';
import { createAnalysisRepository, type AnalysisRepository } from './analysisRepository';
import { createBoatRepository, type BoatRepository } from './boatRepository';
import type { RepositoryContext } from './context';
import { createEntityRepository, type EntityRepository } from './entityRepository';
import { createFleetRepository, type FleetRepository } from './fleetRepository';
import { createPolarRepository, type PolarRepository } from './polarRepository';
import { createProgressRepository, type ProgressRepository } from './progressRepository';
import {
  createSessionRecordRepository,
  type SessionRecordRepository,
} from './sessionRecordRepository';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { createStorageRepository, type StorageRepository } from './storageRepository';
import { createSyncRepositories, type SyncRepositories } from './sync';
import {
  createTimerSequenceRepository,
  type TimerSequenceRepository,
} from './timerSequenceRepository';
import { createTrackRepository, type TrackRepository } from './trackRepository';

export interface Repositories {
  /** Makes writes to several repositories atomic. */
  runTransaction: RunTransaction;
  analyses: AnalysisRepository;
  boats: BoatRepository;
  coachMessages: SessionRecordRepository<CoachMessage>;
  dismissedRaces: SessionRecordRepository<DismissedRace>;
  entities: EntityRepository;
  fleets: FleetRepository;
  marineRecords: SessionRecordRepository<StoredMarineRecord>;
  markCorrections: SessionRecordRepository<StoredMarkCorrection>;
  periodCorrections: SessionRecordRepository<StoredPeriodCorrection>;
  polars: PolarRepository;
  progress: ProgressRepository;
  races: SessionRecordRepository<Race>;
  sessionNotes: SessionRecordRepository<SessionNote>;
  sessions: SessionRepository;
  startLines: SessionRecordRepository<StoredStartLine>;
  storage: StorageRepository;
  sync: SyncRepositories;
  timerSequences: TimerSequenceRepository;
  tracks: TrackRepository;
  windRecords: SessionRecordRepository<StoredWindRecord>;
}

type ReadMethodName = `${'find' | 'list' | 'count' | 'get'}${string}`;

/** Keeps the read methods of a repository, or of each one in a group. */
type ReadMethods<Group> = {
  [
    Key in keyof Group as Group[Key] extends (...parameters: never[]) => unknown
      ? Extract<Key, ReadMethodName>
      : Key
  ]: Key extends ReadMethodName ? Group[Key] : ReadMethods<Group[Key]>;
};

/** What the UI gets. Only services write to the database. */
export type ReadOnlyRepositories = ReadMethods<Repositories>;

export function createRepositories(context: RepositoryContext): Repositories {
  return {
    runTransaction: context.runTransaction,
    analyses: createAnalysisRepository(context),
    boats: createBoatRepository(context),
    coachMessages: createSessionRecordRepository(context, {
      table: coachMessages,
      orderColumns: [coachMessages.createdAt],
      entityType: 'coachMessage',
    }),
    dismissedRaces: createSessionRecordRepository(context, {
      table: dismissedRaces,
      orderColumns: [dismissedRaces.startT],
      entityType: 'dismissedRace',
    }),
    entities: createEntityRepository(context),
    fleets: createFleetRepository(context),
    marineRecords: createSessionRecordRepository(context, {
      table: marineRecords,
      orderColumns: [marineRecords.t],
      entityType: 'marineRecord',
    }),
    markCorrections: createSessionRecordRepository(context, {
      table: markCorrections,
      orderColumns: [markCorrections.t],
      entityType: 'markCorrection',
    }),
    periodCorrections: createSessionRecordRepository(context, {
      table: periodCorrections,
      orderColumns: [periodCorrections.startT],
      entityType: 'periodCorrection',
    }),
    polars: createPolarRepository(context),
    progress: createProgressRepository(context),
    races: createSessionRecordRepository(context, {
      table: races,
      orderColumns: [races.gunT],
      entityType: 'race',
    }),
    sessionNotes: createSessionRecordRepository(context, {
      table: sessionNotes,
      orderColumns: [sessionNotes.createdAt],
      entityType: 'sessionNote',
    }),
    sessions: createSessionRepository(context),
    startLines: createSessionRecordRepository(context, {
      table: startLines,
      orderColumns: [startLines.t],
      entityType: 'startLine',
    }),
    storage: createStorageRepository(context),
    sync: createSyncRepositories(context),
    timerSequences: createTimerSequenceRepository(context),
    tracks: createTrackRepository(context),
    windRecords: createSessionRecordRepository(context, {
      table: windRecords,
      orderColumns: [windRecords.t, windRecords.source],
      entityType: 'windRecord',
    }),
  };
}
