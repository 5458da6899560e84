import { Gunzip } from 'fflate';

import { CodedError } from '../errors/CodedError';
import type { FileDamage } from './types';
import { createZipDecompressor, type Decompressor } from './zipEntries';

/** Receives the bytes of one file. Both functions yield between short steps of work. */
export interface ByteSink {
  write(bytes: Uint8Array): Generator<void>;
  end(): Generator<void>;
}

export interface ArchiveListener {
  /** `entryName` is null for the content of a gzip file. */
  createEntrySink(entryName: string | null): ByteSink;
  /** Called before the bytes are read, and can throw to stop. */
  onExpand(byteCount: number): void;
  onDamage(damage: FileDamage): void;
}

/** fflate calls back synchronously, so its output waits here until a generator can pass it on. */
type OutputQueue = { sink: ByteSink; bytes: Uint8Array }[];

/** Deflate expands at most 1032 times, so a step holds at most 4 MB. */
const INFLATE_STEP_BYTE_COUNT = 4096;

function createArchiveSink(
  decompressor: Decompressor,
  queue: OutputQueue,
  listener: ArchiveListener,
): ByteSink {
  let openSink: ByteSink | null = null;
  let hasFailed = false;

  function* decompressBytes(bytes: Uint8Array, isFinal: boolean): Generator<void> {
    if (hasFailed) return;
    try {
      decompressor.push(bytes, isFinal);
    } catch (error) {
      if (error instanceof CodedError) throw error;
      hasFailed = true;
      listener.onDamage(isFinal ? 'cutOff' : 'corrupt');
    }
    for (const output of queue.splice(0)) {
      listener.onExpand(output.bytes.length);
      if (openSink && openSink !== output.sink) yield* openSink.end();
      openSink = output.sink;
      yield* openSink.write(output.bytes);
    }
    yield;
  }

  return {
    *write(bytes) {
      for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_BYTE_COUNT) {
        yield* decompressBytes(bytes.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT), false);
      }
    },
    *end() {
      yield* decompressBytes(new Uint8Array(), true);
      if (openSink) yield* openSink.end();
    },
  };
}

export function createGzipSink(listener: ArchiveListener): ByteSink {
  const queue: OutputQueue = [];
  const sink = listener.createEntrySink(null);
  return createArchiveSink(new Gunzip((bytes) => queue.push({ sink, bytes })), queue, listener);
}

export function createZipSink(listener: ArchiveListener): ByteSink {
  const queue: OutputQueue = [];
  const decompressor = createZipDecompressor((path) => {
    const sink = listener.createEntrySink(path.split(/[/\\]/).pop()!);
    return (bytes) => queue.push({ sink, bytes });
  });
  return createArchiveSink(decompressor, queue, listener);
}
