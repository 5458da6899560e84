import { sliceByTime } from '../../track/timeSeries';
import type { TimedEntry } from './types';

/** A boat under sail is this close to the wind only while it tacks. */
const MAX_HEAD_TO_WIND_TWA_DEG = 20;
/** A boat under sail covers at most this fraction of a race's distance head to wind. */
const MAX_HEAD_TO_WIND_FRACTION = 0.1;
/** The limit rises by this multiple of the fleet's median fraction, which a tide or a wrong TWD raises. */
const MAX_HEAD_TO_WIND_RATIO = 4;

function measureHeadToWindFraction(entry: TimedEntry): number {
  let totalKnS = 0;
  let headToWindKnS = 0;
  for (const { sogKn, twaDeg, durationS } of sliceByTime(entry.boat.samples, entry)) {
    const distanceKnS = (sogKn ?? 0) * durationS;
    totalKnS += distanceKnS;
    if (twaDeg !== null && Math.abs(twaDeg) <= MAX_HEAD_TO_WIND_TWA_DEG)
      headToWindKnS += distanceKnS;
  }
  return totalKnS > 0 ? headToWindKnS / totalKnS : 0;
}

/** A coach's boat follows the fleet round the marks, but drives straight up the beats. */
export function excludePowerboats(entries: TimedEntry[]): TimedEntry[] {
  const fractions = entries.map(measureHeadToWindFraction);
  // The lower median, so that of two boats the one under sail is the reference.
  const usualFraction = [...fractions].sort((first, second) => first - second)[
    Math.floor((entries.length - 1) / 2)
  ];
  const maxFraction = MAX_HEAD_TO_WIND_FRACTION + usualFraction * MAX_HEAD_TO_WIND_RATIO;
  return entries.filter((_, index) => fractions[index] <= maxFraction);
}
