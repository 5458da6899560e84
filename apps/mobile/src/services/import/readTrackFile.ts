import { createTrackFileParser, type ParsedTrackFile, type Steps } from '@luffline/core';

import type { ImportCandidate, ImportFile } from '@/store/importStore';

import type { ServiceContext } from '../context';
import { runWithYields } from '../runWithYields';
import { createCandidates } from './createCandidates';

const READ_BYTE_COUNT = 1024 * 1024;

interface ReadOptions {
  isCancelled(): boolean;
  onProgress(fraction: number): void;
}

function* runUntilCancelled<Result>(
  steps: Steps<Result>,
  isCancelled: () => boolean,
): Steps<Result | null> {
  while (!isCancelled()) {
    const step = steps.next();
    if (step.done) return step.value;
    yield step.value;
  }
  return null;
}

/** Parses the file a chunk at a time. Resolves to null when it is cancelled. */
export async function readTrackFile(
  context: Pick<ServiceContext, 'ports' | 'repositories' | 'i18n'>,
  importFile: ImportFile,
  { isCancelled, onProgress }: ReadOptions,
): Promise<{ report: Omit<ParsedTrackFile, 'tracks'>; candidates: ImportCandidate[] } | null> {
  const { file, answers } = importFile;
  const parser = createTrackFileParser(file.byteCount, answers);
  const runSteps = <Result>(steps: Steps<Result>): Promise<Result | null> =>
    runWithYields(runUntilCancelled(steps, isCancelled), context.ports.clock, onProgress);

  for (let offset = 0; offset < file.byteCount; offset += READ_BYTE_COUNT) {
    const bytes = await file.readRange(offset, READ_BYTE_COUNT);
    if ((await runSteps(parser.write(bytes))) === null) return null;
  }
  const parsedFile = await runSteps(parser.finish());
  if (!parsedFile) return null;
  const { tracks, ...report } = parsedFile;
  const candidates = await runSteps(createCandidates(context, importFile, tracks));
  return candidates && { report, candidates };
}
