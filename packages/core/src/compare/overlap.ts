import type { Sample } from '../track/sample';
import { calculateDistanceM } from '../geometry';
import { findBoatState } from '../replay/boatState';
import { createChartIntervals } from '../track/chartIntervals';
import type { TimeRange } from '../track/types';
import { mapPair, requireBoth } from './pairs';
import type { Pair } from './types';

const MIN_OVERLAP_MS = 60_000;
const MAX_SEPARATION_M = 2000;

/** Returns the time that both tracks cover, or null unless the boats came within 2 km during it. */
export function findOverlap(tracks: Pair<Sample[]>): TimeRange | null {
  if (tracks.some((samples) => samples.length === 0)) return null;
  const startT = Math.max(...tracks.map((samples) => samples[0].t));
  const endT = Math.min(...tracks.map((samples) => samples[samples.length - 1].t));
  if (endT - startT < MIN_OVERLAP_MS) return null;

  const wereClose = createChartIntervals([{ t: startT }, { t: endT }]).some(({ t }) => {
    const boats = requireBoth(mapPair(tracks, (samples) => findBoatState(samples, t)));
    return boats !== null && calculateDistanceM(...boats) <= MAX_SEPARATION_M;
  });
  return wereClose ? { startT, endT } : null;
}
