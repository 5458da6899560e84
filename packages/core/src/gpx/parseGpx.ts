import type { TrackPoint } from '../track/types';
import {
  findLongestTrack,
  parseTrackFile,
  parseTrackFileInSteps,
  type ParsedTrackFile,
} from '../trackImport';

export { assertTrackFileByteCount as assertGpxByteCount } from '../trackImport';

export interface ParsedGpx {
  name: string | null;
  trackPoints: TrackPoint[];
  skippedPointCount: number;
}

function selectLongestTrack({ tracks, skippedPointCount }: ParsedTrackFile): ParsedGpx {
  const { name, points } = findLongestTrack(tracks);
  return { name, trackPoints: points, skippedPointCount };
}

export function* parseGpxIncrementally(bytes: Uint8Array): Generator<number, ParsedGpx> {
  return selectLongestTrack(yield* parseTrackFileInSteps(bytes));
}

export function parseGpx(bytes: Uint8Array): ParsedGpx {
  return selectLongestTrack(parseTrackFile(bytes));
}
