import { getMiddleItem } from '../math';
import type { Sample } from '../track/sample';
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
  const recordedSeries = windSeries.flatMap(({ t }) => {
    const wind = resolveRecordedWind(t);
    return wind ? { ...wind, t } : [];
  });
  return {
    wind: source && summarizeSeries(windSeries.map((point) => ({ ...point, source }))),
    recordedWind: summarizeSeries(recordedSeries),
    windSeries,
    estimatedTwdDeg,
    candidateTwdsDeg,
  };
}
