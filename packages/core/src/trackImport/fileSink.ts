import { CodedError } from '../errors/CodedError';
import { concatenateBytes, hasSignature } from '../math';
import { createGzipSink, createZipSink, type ArchiveListener, type ByteSink } from './archives';
import { assertTrackCount, createImportError } from './errors';
import { createFileContent, type FileContent } from './fileContent';
import { createReader } from './readers';
import type { ImportAnswers, TrackFormat } from './types';
import { ZIP_ENTRY_SIGNATURE } from './zipEntries';

/** The imported file, or one track file within it. */
export interface TrackFile {
  entryName: string | null;
  format: TrackFormat;
  content: FileContent;
  /** Why reading stopped. */
  error: CodedError | null;
}

export interface ImportContext extends Omit<ArchiveListener, 'createEntrySink'> {
  answers: ImportAnswers;
  /** Receives each track file as it is recognised. */
  files: TrackFile[];
}

/** A few hundred points, and enough to recognise a format. */
export const STEP_BYTE_COUNT = 32_768;
/** Allows gzipped files in a zip, as in the exports of activity websites. */
const MAX_ARCHIVE_DEPTH = 2;

const IGNORING_SINK: ByteSink = { *write() {}, *end() {} };

/** Returns null for an unknown format. */
function createTrackFileSink(
  head: Uint8Array,
  entryName: string | null,
  { answers, files }: ImportContext,
): ByteSink | null {
  const content = createFileContent();
  const reader = createReader(head, content, answers);
  if (!reader) return null;
  const file: TrackFile = { entryName, format: reader.format, content, error: null };
  assertTrackCount(files.push(file));

  /** One invalid entry of a zip does not stop the others. */
  function* runStep(step: () => void): Generator<void> {
    try {
      if (!file.error) step();
    } catch (error) {
      if (entryName === null || !(error instanceof CodedError)) throw error;
      file.error = error;
    }
    yield;
  }

  return {
    *write(bytes) {
      for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_COUNT) {
        yield* runStep(() => reader.write(bytes.subarray(offset, offset + STEP_BYTE_COUNT)));
      }
    },
    end: () => runStep(reader.end),
  };
}

/** Returns a sink that recognises a file from its first bytes, and then reads or unpacks it. */
export function createFileSink(
  context: ImportContext,
  entryName: string | null = null,
  depth = 0,
): ByteSink {
  let head = new Uint8Array();
  let sink: ByteSink | null = null;

  function selectSink(): ByteSink {
    const listener: ArchiveListener = {
      ...context,
      createEntrySink: (name) => createFileSink(context, name ?? entryName, depth + 1),
    };
    if (depth < MAX_ARCHIVE_DEPTH) {
      if (hasSignature(head, '\x1f\x8b')) return createGzipSink(listener);
      if (hasSignature(head, ZIP_ENTRY_SIGNATURE)) return createZipSink(listener);
    }
    const trackFileSink = createTrackFileSink(
      head.subarray(0, STEP_BYTE_COUNT),
      entryName,
      context,
    );
    if (trackFileSink || depth > 0) return trackFileSink ?? IGNORING_SINK;
    throw head.every((byte) => byte <= 0x20)
      ? createImportError('empty', 'The file is empty')
      : createUnknownFormatError();
  }

  function* openSink(): Generator<void, ByteSink> {
    const selectedSink = selectSink();
    yield* selectedSink.write(head);
    head = new Uint8Array();
    return selectedSink;
  }

  return {
    *write(bytes) {
      if (sink) return yield* sink.write(bytes);
      head = concatenateBytes([head, bytes]);
      if (head.length >= STEP_BYTE_COUNT) sink = yield* openSink();
    },
    *end() {
      sink ??= yield* openSink();
      yield* sink.end();
    },
  };
}

export function createUnknownFormatError(): CodedError {
  return createImportError(
    'unknownFormat',
    'The file must be GPX, FIT, TCX, KML, VKX, CSV or NMEA 0183, or a gzip or zip of those',
  );
}
