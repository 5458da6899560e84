import type { ErrorCode } from '../errors/errorCodes';
import type { TrackChannel } from '../track/channels';
import type { TrackPoint } from '../track/types';
import type { SessionDetails } from '../trackExport/sessionDetails';

export type TrackFormat = 'gpx' | 'tcx' | 'kml' | 'fit' | 'vkx' | 'csv' | 'nmea';

/** One session of one boat. */
export interface ImportedTrack extends SessionDetails {
  /** In ascending order of time, at most one a second, and at least two. */
  points: TrackPoint[];
  /** The channels with usable values. `headingDeg` is listed only for a plausible compass. */
  channels: TrackChannel[];
  /** Null unless the file holds several boats at the same time. `name` is then the boat's. */
  boatIndex: number | null;
  /** The name of the track's file within a zip archive, without its directory. */
  entryName: string | null;
}

/** `strayTime` is a few fixes that are hours or years from the rest. */
export type SkipCause = 'noPosition' | 'noTime' | 'repeatedTime' | 'strayTime';

/** `cutOff`: the file ends early. `corrupt`: a part of it could not be read. */
export type FileDamage = 'cutOff' | 'corrupt';

export interface ParsedTrackFile {
  /** Of an archive, the format of its first track file. */
  format: TrackFormat;
  /** At least one, ordered by boat and then by time. */
  tracks: ImportedTrack[];
  /** The sum of `skippedCounts`. Reducing a track to one point a second skips nothing. */
  skippedPointCount: number;
  skippedCounts: Record<SkipCause, number>;
  damage: FileDamage | null;
  /** The track files of a zip archive that gave no track, each with the code of its error. */
  failedEntries: { entryName: string; code: ErrorCode }[];
}

export type FileSpeedUnit = 'kn' | 'mps' | 'kmh' | 'mph';

/** The sailor's answers about an ambiguous file. Each key is the `kind` of a question. */
export interface ImportAnswers {
  /** The UTC date of the first fix, as YYYY-MM-DD. */
  date?: string;
  dateOrder?: 'dayFirst' | 'monthFirst';
  /** Of the wind and water speed columns that name no unit. */
  speedUnit?: FileSpeedUnit;
  /** The labels of the required CSV columns. */
  timeColumn?: string;
  latColumn?: string;
  lonColumn?: string;
}

export interface ImportQuestion {
  kind: keyof ImportAnswers;
  /** The possible answers. Empty for `date`. */
  options: string[];
  /** The text in the file that is ambiguous: a date, a time of day or a column's label. */
  example: string | null;
}
