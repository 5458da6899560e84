import path from 'node:path';

import {
  findLongestTrack,
  ImportQuestionError,
  parseTrackFile,
  type FleetMember,
  type ImportAnswers,
  type ImportedTrack,
  type ParsedTrackFile,
  type SessionInput,
} from '@luffline/core';
import { z } from 'zod';

import { parseArgumentFile, parseNumberOption } from './arguments';

/** The option that answers each question of an ambiguous file. */
const OPTION_NAMES = {
  date: 'date',
  dateOrder: 'date-order',
  speedUnit: 'speed-unit',
  timeColumn: 'time-column',
  latColumn: 'lat-column',
  lonColumn: 'lon-column',
} as const satisfies Record<keyof ImportAnswers, string>;

type OptionName = (typeof OPTION_NAMES)[keyof ImportAnswers];
type TrackFileOptions = Partial<Record<OptionName, string>>;

/** For `parseArgs`, in every tool that reads a track file. */
export const TRACK_FILE_OPTIONS = Object.fromEntries(
  Object.values(OPTION_NAMES).map((name) => [name, { type: 'string' }]),
) as Record<OptionName, { type: 'string' }>;

const answersSchema = z.looseObject({
  date: z.iso.date('--date must be a date as YYYY-MM-DD').optional(),
  dateOrder: z
    .enum(['dayFirst', 'monthFirst'], '--date-order must be dayFirst or monthFirst')
    .optional(),
  speedUnit: z
    .enum(['kn', 'mps', 'kmh', 'mph'], '--speed-unit must be kn, mps, kmh or mph')
    .optional(),
});

/** Reads a track file of any format. For an ambiguous one, the error names the option to pass. */
export function loadTrackFile(
  pathArgument: string,
  options: TrackFileOptions = {},
): ParsedTrackFile {
  const answers = answersSchema.safeParse(
    Object.fromEntries(Object.entries(OPTION_NAMES).map(([kind, name]) => [kind, options[name]])),
  );
  if (!answers.success) throw new Error(answers.error.issues[0].message);
  try {
    return parseArgumentFile(pathArgument, (bytes) => parseTrackFile(bytes, answers.data));
  } catch (error) {
    if (!(error instanceof ImportQuestionError)) throw error;
    const { kind, options: choices } = error.question;
    const value = kind === 'date' ? 'YYYY-MM-DD' : `with one of: ${choices.join(', ')}`;
    throw new Error(`${error.message}. Pass --${OPTION_NAMES[kind]} ${value}`, { cause: error });
  }
}

/** Returns the track that `--track` numbers from 1, and by default the longest. */
export function selectTrack(
  { tracks }: ParsedTrackFile,
  trackOption: string | undefined,
): ImportedTrack {
  const trackNumber = parseNumberOption('track', trackOption, 1, tracks.length);
  return trackNumber === null ? findLongestTrack(tracks) : tracks[Math.floor(trackNumber) - 1];
}

/** Returns what the app would analyse after importing `track`, for a boat without a polar. */
export function createSessionInput(track: ImportedTrack): SessionInput {
  const { headingSource, windRecords, startLines, dismissedRaces, periodCorrections } = track;
  return {
    trackPoints: track.points,
    polar: null,
    headingSource,
    windRecords,
    isWindExact: track.isWindExact,
    startLines,
    dismissedRaces,
    periodCorrections,
    races: track.races.map((race, index) => ({ ...race, id: `race-${index + 1}` })),
    markCorrections: track.markCorrections.map((mark, index) => ({
      ...mark,
      id: `mark-${index + 1}`,
    })),
  };
}

export interface NamedMember extends FleetMember {
  name: string;
}

/** Returns every track of every file. An unnamed track takes its file's name, without extension. */
export function loadFleet(pathArguments: string[], options?: TrackFileOptions): NamedMember[] {
  return pathArguments.flatMap((pathArgument, fileIndex) =>
    loadTrackFile(pathArgument, options).tracks.map((track, trackIndex) => ({
      sessionId: `${fileIndex}-${trackIndex}`,
      name: track.name || path.parse(pathArgument.replace(/\.gz$/i, '')).name,
      input: createSessionInput(track),
    })),
  );
}
