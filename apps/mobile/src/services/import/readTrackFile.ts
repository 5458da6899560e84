import { createTrackFileParser, type ParsedTrackFile } from '@luffline/core';

import type { ImportFile } from '@/store/importStore';

const READ_BYTE_COUNT = 1024 * 1024;
/** A yield costs a frame, so it follows about 250 kB of text. */
const PARSER_STEPS_PER_YIELD = 8;

/**
 * Parses the file a piece at a time. `reportProgress` must yield to the UI, and resolves to whether
 * to continue. The result is null when it did not.
 */
export async function readTrackFile(
  { file, answers }: Pick<ImportFile, 'file' | 'answers'>,
  reportProgress: (fraction: number) => Promise<boolean>,
): Promise<ParsedTrackFile | null> {
  const parser = createTrackFileParser(file.byteCount, answers);
  let stepCount = 0;

  async function runSteps<Result>(steps: Generator<number, Result>): Promise<Result | null> {
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      stepCount += 1;
      if (stepCount % PARSER_STEPS_PER_YIELD === 0 && !(await reportProgress(step.value)))
        return null;
    }
  }

  for (let offset = 0; offset < file.byteCount; offset += READ_BYTE_COUNT) {
    const bytes = await file.readRange(offset, READ_BYTE_COUNT);
    if ((await runSteps(parser.write(bytes))) === null) return null;
  }
  return runSteps(parser.finish());
}
