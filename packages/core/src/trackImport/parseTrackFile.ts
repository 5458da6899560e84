import { CodedError } from '../errors/CodedError';
import { findMaxBy } from '../math';
import { runToCompletion } from '../steps/runToCompletion';
import {
  assertTrackCount,
  assertTrackFileByteCount,
  createImportError,
  ImportQuestionError,
  MAX_FILE_POINT_COUNT,
} from './errors';
import { createFileContent } from './fileContent';
import {
  createFileSink,
  createUnknownFormatError,
  STEP_BYTE_COUNT,
  type TrackFile,
} from './fileSink';
import { normalizeTracks } from './normalize/normalizeTracks';
import type { FileDamage, ImportAnswers, ImportedTrack, ParsedTrackFile, SkipCause } from './types';

/** Each function yields the fraction of the file that has been read, and can throw a `CodedError`. */
export interface TrackFileParser {
  /** Takes the next bytes of the file, which must not be changed afterwards. */
  write(bytes: Uint8Array): Generator<number, void>;
  finish(): Generator<number, ParsedTrackFile>;
}

/** Track files compress up to about 50 times, so an archive that exceeds this holds something else. */
const MAX_EXPANSION_RATIO = 200;
const MAX_UNCHECKED_EXPANSION_BYTE_COUNT = 5_000_000;

function assertExpansion(expandedByteCount: number, readByteCount: number): void {
  assertTrackFileByteCount(expandedByteCount);
  const maxByteCount = MAX_UNCHECKED_EXPANSION_BYTE_COUNT + readByteCount * MAX_EXPANSION_RATIO;
  if (expandedByteCount <= maxByteCount) return;
  throw createImportError(
    'expandsTooFar',
    `The archive is too large: its first ${readByteCount} bytes expand to over ${maxByteCount}`,
  );
}

function assertPointCount(files: TrackFile[]): void {
  const pointCount = files.reduce((sum, { content }) => sum + content.pointCount, 0);
  if (pointCount <= MAX_FILE_POINT_COUNT) return;
  throw createImportError(
    'tooManyPoints',
    `The file must hold at most ${MAX_FILE_POINT_COUNT} points`,
  );
}

/** A table without track columns is often a zip's index or results, so it is skipped. */
function isBlockingQuestion(error: CodedError): boolean {
  return error instanceof ImportQuestionError && !error.question.kind.endsWith('Column');
}

function* assembleFiles(
  files: TrackFile[],
  archiveDamage: FileDamage | null,
): Generator<void, ParsedTrackFile> {
  const tracks: ImportedTrack[] = [];
  for (const file of files) {
    try {
      if (file.error) throw file.error;
      const fileTracks = yield* normalizeTracks(file.content, file.format);
      tracks.push(...fileTracks.map((track) => ({ ...track, entryName: file.entryName })));
    } catch (error) {
      if (!(error instanceof CodedError) || isBlockingQuestion(error)) throw error;
      file.error = error;
    }
  }
  assertTrackCount(tracks.length);

  const readFiles = files.filter(({ error }) => !error);
  if (readFiles.length === 0) {
    if (archiveDamage) throw createImportError('damaged', 'The archive is truncated or corrupt');
    throw files[0]?.error ?? createUnknownFormatError();
  }
  const { skippedCounts } = createFileContent();
  for (const cause of Object.keys(skippedCounts) as SkipCause[]) {
    for (const { content } of readFiles) skippedCounts[cause] += content.skippedCounts[cause];
  }
  return {
    format: readFiles[0].format,
    tracks,
    skippedPointCount: Object.values(skippedCounts).reduce((sum, count) => sum + count),
    skippedCounts,
    damage: archiveDamage ?? readFiles.map(({ content }) => content.damage).find(Boolean) ?? null,
    failedEntries: files.flatMap(({ entryName, error }) =>
      error && entryName ? { entryName, code: error.code } : [],
    ),
  };
}

/** Parses a file of `byteCount` bytes that arrives in chunks, and keeps only its points in memory. */
export function createTrackFileParser(
  byteCount: number,
  answers: ImportAnswers = {},
): TrackFileParser {
  assertTrackFileByteCount(byteCount);
  const files: TrackFile[] = [];
  let readByteCount = 0;
  let expandedByteCount = 0;
  let archiveDamage: FileDamage | null = null;
  const sink = createFileSink({
    answers,
    files,
    onExpand(outputByteCount) {
      expandedByteCount += outputByteCount;
      assertExpansion(expandedByteCount, readByteCount);
    },
    onDamage(damage) {
      archiveDamage ??= damage;
    },
  });

  function* reportProgress<Result>(steps: Generator<void, Result>): Generator<number, Result> {
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      assertPointCount(files);
      yield readByteCount < byteCount ? readByteCount / byteCount : 1;
    }
  }

  return {
    *write(bytes) {
      for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_COUNT) {
        const chunk = bytes.subarray(offset, offset + STEP_BYTE_COUNT);
        readByteCount += chunk.length;
        assertTrackFileByteCount(readByteCount);
        yield* reportProgress(sink.write(chunk));
      }
    },
    *finish() {
      yield* reportProgress(sink.end());
      return yield* reportProgress(assembleFiles(files, archiveDamage));
    },
  };
}

/** Like `parseTrackFile`, but yields the fraction done after every few hundred points. */
export function* parseTrackFileInSteps(
  bytes: Uint8Array,
  answers?: ImportAnswers,
): Generator<number, ParsedTrackFile> {
  const parser = createTrackFileParser(bytes.length, answers);
  yield* parser.write(bytes);
  return yield* parser.finish();
}

/** Reads a file of any format. Throws a `CodedError`, which may be an `ImportQuestionError`. */
export function parseTrackFile(bytes: Uint8Array, answers?: ImportAnswers): ParsedTrackFile {
  return runToCompletion(parseTrackFileInSteps(bytes, answers));
}

/** Returns the track with the most points. `tracks` must not be empty. */
export function findLongestTrack(tracks: ImportedTrack[]): ImportedTrack {
  return findMaxBy(tracks, ({ points }) => points.length);
}
