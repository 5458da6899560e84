import type {
  ImportAnswers,
  ImportQuestion,
  ParsedTrackFile,
  SessionDetails,
  TrackChannel,
  TrackPoint,
} from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Boat, PackedChunk, Session } from '@/database/schema';
import type { PickedFile } from '@/ports/files';

export type FileOutcome =
  | { status: 'queued' | 'archive' }
  | { status: 'read'; report: Omit<ParsedTrackFile, 'tracks'> }
  | { status: 'question'; question: ImportQuestion }
  | { status: 'failed'; error: unknown };

export interface ImportFile {
  id: string;
  file: PickedFile;
  answers: ImportAnswers;
  outcome: FileOutcome;
}

/** A stored boat or, with a null `id`, one that the import creates. */
export interface BoatChoice extends Pick<Boat, 'name' | 'className' | 'hullType' | 'isRival'> {
  id: string | null;
}

export interface Duplicate {
  /** False for the same boat at the same time, from another device or in another format. */
  isIdentical: boolean;
  name: string;
  /** Null when the other copy is also a candidate. */
  session: Session | null;
}

/** A track that has been read, and can be stored as a session. */
export interface ImportCandidate {
  id: string;
  name: string;
  startedAt: number;
  endedAt: number;
  /** The encoded track, which takes a fraction of the memory of its points. */
  chunks: PackedChunk[];
  fingerprint: string;
  /** A point every few seconds. */
  outline: TrackPoint[];
  channels: TrackChannel[];
  details: SessionDetails;
  /** Equal for the candidates that one boat sailed. */
  boatKey: string;
  /** Equal for the candidates of boats that sailed together. Null for a boat that sailed alone. */
  fleetKey: string | null;
  /** The boat's name, when the file gives one. */
  boatName: string | null;
  fileStem: string;
  /** The stored boats that were somewhere else at the time. */
  concurrentBoatIds: string[];
  /** The stored boats that sailed within a few days. */
  eventBoatIds: string[];
  duplicate: Duplicate | null;
  isSelected: boolean;
}

export interface ImportOptions {
  /** Makes every boat a rival's by default. */
  isRival?: boolean;
  /** Replaces the navigation to the imported sessions. */
  onImported?(sessionIds: string[]): void;
}

export interface ImportState {
  options: ImportOptions;
  files: ImportFile[];
  /** Progress through the first queued file. */
  readFraction: number;
  candidates: ImportCandidate[];
  /** The sailor's answers about the boats of each fleet. */
  isOwnByBoatKey: Record<string, boolean | undefined>;
  /** The sailor's choices, by `boatKey`. */
  boatChoices: Record<string, BoatChoice | undefined>;
  hasEdits: boolean;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(): ImportStore {
  return createStore<ImportState>(() => ({
    options: {},
    files: [],
    readFraction: 0,
    candidates: [],
    isOwnByBoatKey: {},
    boatChoices: {},
    hasEdits: false,
  }));
}
