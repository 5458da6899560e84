import { createDampedMean, type InstrumentChannels } from '@luffline/core';

/** A lost value stays in view, marked as stale, for this long. */
const MAX_STALE_AGE_MS = 60_000;
/** A masthead unit swings with every wave. */
const WIND_WINDOW_S = 10;
const HULL_WINDOW_S = 2;

interface DisplayValue {
  value: number;
  isStale: boolean;
}

type ChannelFilter = (value: number | null, t: number) => DisplayValue | null;

/** Each is null if the instruments have not sent it in the last minute. */
export type DisplayValues = Record<
  'twdDeg' | 'twsKn' | 'stwKn' | 'heelDeg' | 'pitchDeg',
  DisplayValue | null
>;

function createChannelFilter(kind: 'direction' | 'scalar', windowS: number): ChannelFilter {
  let mean = createDampedMean(kind, windowS);
  let receivedT = -Infinity;
  return (value, t) => {
    const intervalS = (t - receivedT) / 1000;
    if (value !== null && intervalS > 0) {
      if (intervalS > windowS) mean = createDampedMean(kind, windowS);
      mean.addValue(value, Math.min(intervalS, 1));
      receivedT = t;
    }
    const meanValue = mean.getMean();
    if (meanValue === null || t - receivedT > MAX_STALE_AGE_MS) return null;
    return { value: meanValue, isStale: value === null };
  };
}

/** Damps the instruments' values for display. A recording stores them undamped. */
export function createDisplayFilter(): (channels: InstrumentChannels, t: number) => DisplayValues {
  const filterTwd = createChannelFilter('direction', WIND_WINDOW_S);
  const filterTws = createChannelFilter('scalar', WIND_WINDOW_S);
  const filterStw = createChannelFilter('scalar', HULL_WINDOW_S);
  const filterHeel = createChannelFilter('scalar', HULL_WINDOW_S);
  const filterPitch = createChannelFilter('scalar', HULL_WINDOW_S);
  return (channels, t) => ({
    twdDeg: filterTwd(channels.twdDeg, t),
    twsKn: filterTws(channels.twsKn, t),
    stwKn: filterStw(channels.stwKn, t),
    heelDeg: filterHeel(channels.heelDeg, t),
    pitchDeg: filterPitch(channels.pitchDeg, t),
  });
}
