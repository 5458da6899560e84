import {
  normalizeDeg,
  parsePolar,
  type ParsedTrackFile,
  type SessionInput,
  type WindRecord,
} from '@luffline/core';

import { parseArgumentFile, parseNumberOption } from './arguments';
import {
  createSessionInput,
  loadTrackFile,
  selectTrack,
  TRACK_FILE_OPTIONS,
} from './loadTrackFile';

/** For `parseArgs`, in every tool that analyses one track. */
export const ANALYSIS_OPTIONS = {
  ...TRACK_FILE_OPTIONS,
  twd: { type: 'string' },
  tws: { type: 'string' },
  polar: { type: 'string' },
  track: { type: 'string' },
} as const;

export const ANALYSIS_OPTIONS_USAGE =
  '[--twd DEG [--tws KN]] [--polar FILE] [--track N] [--date YYYY-MM-DD]';

export function parseWindRecords(options: { twd?: string; tws?: string }): WindRecord[] {
  const twdDeg = parseNumberOption('twd', options.twd, 0, 360);
  const twsKn = parseNumberOption('tws', options.tws, 0, 60);
  if (twdDeg === null && twsKn !== null) throw new Error('--tws requires --twd');
  return twdDeg === null ? [] : [{ t: 0, twdDeg: normalizeDeg(twdDeg), twsKn, source: 'manual' }];
}

/** `--twd` replaces the wind records of an exported session. */
export function loadAnalysisInput(
  pathArgument: string,
  options: Partial<Record<keyof typeof ANALYSIS_OPTIONS, string>>,
): { input: SessionInput; file: ParsedTrackFile } {
  const windRecords = parseWindRecords(options);
  const polar =
    options.polar === undefined ? null : parseArgumentFile(options.polar, parsePolar).grid;
  const file = loadTrackFile(pathArgument, options);
  const input = { ...createSessionInput(selectTrack(file, options.track)), polar };
  return { file, input: windRecords.length > 0 ? { ...input, windRecords } : input };
}
