import { createTrackFileParser, type ParsedTrackFile } from '@luffline/core';

import type { ImportCandidate, ImportFile } from '@/store/importStore';

import type { ServiceContext } from '../context';
import { YIELD_INTERVAL_MS } from '../runWithYields';
import { createCandidates } from './createCandidates';

const READ_BYTE_COUNT = 1024 * 1024;

/**
 * Parses the file a chunk at a time. `reportProgress` must yield to the UI, and resolves to whether
 * to continue. The result is null when it did not.
 */
export async function readTrackFile(
  context: Pick<ServiceContext, 'ports' | 'repositories' | 'i18n'>,
  importFile: ImportFile,
  reportProgress: (fraction: number) => Promise<boolean>,
): Promise<{ report: Omit<ParsedTrackFile, 'tracks'>; candidates: ImportCandidate[] } | null> {
  const { clock } = context.ports;
  const { file, answers } = importFile;
  const parser = createTrackFileParser(file.byteCount, answers);

  async function runSteps<Result>(steps: Generator<number | void, Result>): Promise<Result | null> {
    let nextYieldT = -Infinity;
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      if (clock.getTimeMs() < nextYieldT) continue;
      if (!(await reportProgress(step.value ?? 1))) return null;
      nextYieldT = clock.getTimeMs() + YIELD_INTERVAL_MS;
    }
  }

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
