import { getMiddleItem } from '../math';
import type { Sample } from '../track/sample';
import { findNearestByTime } from '../track/timeSeries';
import { calculateMeanWind, calculateMeanWinds, hasDirection } from './meanWind';
import type { WindOrigin, WindPoint, WindReport } from './types';

const SERIES_INTERVAL_S = 60;

function summarizeSeries<Source>(
  series: (WindPoint & { source: Source })[],
): (Omit<WindPoint, 't'> & { source: Source }) | null {
  if (series.length === 0) return null;
  const { twdDeg, twsKn } = calculateMeanWind(series);
  return twdDeg === null ? null : { twdDeg, twsKn, source: getMiddleItem(series).source };
}

/** Describes the wind that `assignWind` gave to `samples`, which may be part of the track. */
export function summarizeWind(samples: Sample[], origin: WindOrigin): WindReport {
  const { source, resolveRecordedWind, estimatedTwdDeg, candidateTwdsDeg } = origin;
  const windSeries = calculateMeanWinds(samples, SERIES_INTERVAL_S).filter(hasDirection);
  // The wind in a harbour can differ greatly from that on the water.
  const sailingSeries = windSeries.filter(({ t }) => findNearestByTime(samples, t)?.isSailing);
  const averagedSeries = sailingSeries.length > 0 ? sailingSeries : windSeries;
  const recordedSeries = averagedSeries.flatMap(({ t }) => {
    const wind = resolveRecordedWind(t);
    return wind ? { ...wind, t } : [];
  });
  return {
    wind: source && summarizeSeries(averagedSeries.map((point) => ({ ...point, source }))),
    recordedWind: summarizeSeries(recordedSeries),
    windSeries,
    estimatedTwdDeg,
    candidateTwdsDeg,
  };
}
