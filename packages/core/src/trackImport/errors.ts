import { CodedError, type ErrorParameters } from '../errors/CodedError';
import type { ErrorNames } from '../errors/errorCodes';
import type { ImportQuestion } from './types';

/** Ten days at 1 Hz. */
export const MAX_FILE_POINT_COUNT = 900_000;
/** Holds the GPX export of `MAX_FILE_POINT_COUNT` points with every channel. */
const MAX_TRACK_FILE_BYTE_COUNT = 500_000_000;

export function createImportError(
  name: ErrorNames['trackFiles'],
  message: string,
  parameters?: ErrorParameters,
): CodedError {
  return new CodedError(`trackFiles.errors.${name}`, message, parameters);
}

/** Throws a `CodedError` if a file of `byteCount` bytes is too large to import. */
export function assertTrackFileByteCount(byteCount: number): void {
  if (byteCount <= MAX_TRACK_FILE_BYTE_COUNT) return;
  throw createImportError(
    'tooLarge',
    `The file must be at most ${MAX_TRACK_FILE_BYTE_COUNT} bytes, received ${byteCount}`,
    { maxMegabytes: MAX_TRACK_FILE_BYTE_COUNT / 1e6 },
  );
}

const MAX_TRACK_COUNT = 500;

export function assertTrackCount(trackCount: number): void {
  if (trackCount <= MAX_TRACK_COUNT) return;
  throw createImportError('tooManyTracks', `The file must hold at most ${MAX_TRACK_COUNT} tracks`, {
    maxTrackCount: MAX_TRACK_COUNT,
  });
}

/** The file is ambiguous. Parse it again with the answer under the key `question.kind`. */
export class ImportQuestionError extends CodedError {
  constructor(
    readonly question: ImportQuestion,
    message: string,
  ) {
    super('trackFiles.errors.ambiguous', message);
  }
}
