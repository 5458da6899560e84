import { mean, median } from 'simple-statistics';

import { calculateSeparationDeg, normalizeDeg, normalizeSignedDeg } from '../geometry';
import { calculateMeanBy, findMaxBy, findMinBy, MINUTE_MS } from '../math';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { findNearestByTime } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { assignWind } from '../wind/assignWind';
import { smoothOffsetsDeg } from '../wind/smoothOffsets';
import type { WindPoint, WindRecord } from '../wind/types';
import { createWindResolver } from '../wind/windResolver';
import { resolveAmbiguousWind } from './resolveAmbiguousWind';
import type { DownsampledSession } from './downsample';

/** The first estimate is the median of this many boats' own winds. */
const ESTIMATING_BOAT_COUNT = 5;

const MIN_CLOSE_HAULED_TWA_DEG = 22;
const MAX_CLOSE_HAULED_TWA_DEG = 65;
const MAX_STEADY_TURN_DEG = 15;
/** A boat counts on a tack in a minute only if it has this many close-hauled samples on it. */
const MIN_CLOSE_HAULED_SAMPLE_COUNT = 4;
/** A few boats that head upwind while the others run or wait are not racing close-hauled. */
const MIN_CLOSE_HAULED_FRACTION = 0.25;
const TREND_TIME_CONSTANT_MS = 3 * MINUTE_MS;

type Direction = Pick<WindPoint, 't' | 'twdDeg'>;

/** Merges every sailor's entries with one copy of the forecast, which each boat may have fetched. */
function mergeWindRecords(sessions: DownsampledSession[]): WindRecord[] {
  const recordLists = sessions.map(({ input }) => input.windRecords);
  const isForecast = ({ source }: WindRecord): boolean => source === 'marine';
  const forecast = recordLists.find((records) => records.some(isForecast)) ?? [];
  const entries = recordLists.flat().filter((record) => !isForecast(record));
  // Of two entries with one time, the resolver uses the later in the list.
  return [...forecast.filter(isForecast), ...entries.reverse()];
}

/**
 * Assigns each of the longest `sessions` a wind from its own track. Returns the tracks that have
 * one, and the candidate directions of those whose wind is ambiguous.
 */
function* assignOwnWinds(
  sessions: DownsampledSession[],
  windRecords: WindRecord[],
): Steps<{ tracks: Sample[][]; candidateLists: number[][] }> {
  const tracks: Sample[][] = [];
  const candidateLists: number[][] = [];
  const longestFirstSessions = [...sessions].sort(
    (first, second) => second.samples.length - first.samples.length,
  );
  for (const { segments, samples } of longestFirstSessions) {
    const { source, candidateTwdsDeg } = yield* assignWind(segments, { windRecords });
    if (source === null) candidateLists.push(candidateTwdsDeg);
    else tracks.push(samples);
    if (tracks.length === ESTIMATING_BOAT_COUNT) break;
    yield;
  }
  return { tracks, candidateLists };
}

/** Returns the direction that is closest to the others, so that one wrong estimate has no effect. */
function findCentralDirection(tracks: Sample[][], t: number): Direction {
  const directionsDeg = tracks.flatMap((samples) => findNearestByTime(samples, t)?.twdDeg ?? []);
  const twdDeg = findMinBy(directionsDeg, (directionDeg) =>
    calculateMeanBy(directionsDeg, (otherDeg) => calculateSeparationDeg(directionDeg, otherDeg)),
  );
  return { t, twdDeg };
}

/** Returns, for each minute of `estimate`, the boat's mean close-hauled TWA on each tack sailed. */
function listCloseHauledTwasDeg(samples: Sample[], estimate: Direction[]): number[][] {
  const minutes = estimate.map((): [number[], number[]] => [[], []]);
  samples.forEach(({ t, isSailing, sogKn, cogDeg }, index) => {
    const previousDeg = samples[index - 1]?.cogDeg ?? null;
    if (!isSailing || cogDeg === null || previousDeg === null) return;
    if ((sogKn ?? 0) < MIN_SAILING_SPEED_KN) return;
    if (calculateSeparationDeg(cogDeg, previousDeg) > MAX_STEADY_TURN_DEG) return;
    const minuteIndex = Math.round((t - estimate[0].t) / MINUTE_MS);
    const twaDeg = normalizeSignedDeg(cogDeg - estimate[minuteIndex].twdDeg);
    const isCloseHauled =
      Math.abs(twaDeg) >= MIN_CLOSE_HAULED_TWA_DEG && Math.abs(twaDeg) <= MAX_CLOSE_HAULED_TWA_DEG;
    if (isCloseHauled) minutes[minuteIndex][twaDeg > 0 ? 0 : 1].push(twaDeg);
  });
  return minutes.map((sides) =>
    sides.filter(({ length }) => length >= MIN_CLOSE_HAULED_SAMPLE_COUNT).map(mean),
  );
}

/** On one tack, a shift is indistinguishable from boats that all sail low, as after a race. */
function hasBothTacks(twasDeg: number[]): boolean {
  return twasDeg.some((twaDeg) => twaDeg > 0) && twasDeg.some((twaDeg) => twaDeg < 0);
}

/** Each minute's wind is the median, over close-hauled boats, of course less half the tacking angle. */
function correctEstimate(estimate: Direction[], twasByMinuteDeg: number[][]): Direction[] {
  if (!hasBothTacks(twasByMinuteDeg.flat())) return estimate;
  const portTwasDeg = twasByMinuteDeg.flat().filter((twaDeg) => twaDeg > 0);
  const starboardTwasDeg = twasByMinuteDeg.flat().filter((twaDeg) => twaDeg < 0);

  const closeHauledDeg = (median(portTwasDeg) - median(starboardTwasDeg)) / 2;
  const maxCount = findMaxBy(twasByMinuteDeg, ({ length }) => length).length;
  const offsetsDeg = twasByMinuteDeg.map((twasDeg) =>
    twasDeg.length > maxCount * MIN_CLOSE_HAULED_FRACTION && hasBothTacks(twasDeg)
      ? median(twasDeg.map((twaDeg) => twaDeg - Math.sign(twaDeg) * closeHauledDeg))
      : null,
  );
  const trendsDeg = smoothOffsetsDeg(estimate, offsetsDeg, TREND_TIME_CONSTANT_MS);
  return estimate.map(({ t, twdDeg }, index) => ({
    t,
    twdDeg: normalizeDeg(twdDeg + (offsetsDeg[index] ?? trendsDeg[index])),
  }));
}

function* measureDirections(
  sessions: DownsampledSession[],
  records: WindRecord[],
  minuteTs: number[],
): Steps<Direction[]> {
  let ownWinds = yield* assignOwnWinds(sessions, records);
  if (ownWinds.tracks.length === 0) {
    const twdDeg = resolveAmbiguousWind(
      sessions.map(({ samples }) => samples),
      ownWinds.candidateLists,
    );
    if (twdDeg === null) return [];
    ownWinds = yield* assignOwnWinds(sessions, [{ t: 0, twdDeg, twsKn: null, source: 'observed' }]);
  }
  const estimate = minuteTs.map((t) => findCentralDirection(ownWinds.tracks, t));
  const twasByMinuteDeg = estimate.map((): number[] => []);
  for (const { samples } of sessions) {
    listCloseHauledTwasDeg(samples, estimate).forEach((twasDeg, index) =>
      twasByMinuteDeg[index].push(...twasDeg),
    );
    yield;
  }
  return correctEstimate(estimate, twasByMinuteDeg);
}

function listMinuteTs(sessions: DownsampledSession[]): number[] {
  const firstMinute = Math.floor(
    Math.min(...sessions.map(({ samples }) => samples[0].t)) / MINUTE_MS,
  );
  const endT = Math.max(...sessions.map(({ samples }) => samples[samples.length - 1].t));
  const length = Math.ceil(endT / MINUTE_MS) - firstMinute + 1;
  return Array.from({ length }, (_, index) => (firstMinute + index) * MINUTE_MS);
}

/** Returns a function that restores the instrument wind that `assignFleetWind` overwrites in the samples. */
export function saveInstrumentWind(sessions: DownsampledSession[]): () => void {
  const readings = new Map<Sample, Pick<Sample, 'twdDeg' | 'twsKn'>>();
  for (const { samples } of sessions) {
    for (const sample of samples) {
      const { twdDeg, twsKn } = sample;
      if (twdDeg !== null || twsKn !== null) readings.set(sample, { twdDeg, twsKn });
    }
  }
  return () => {
    for (const { samples } of sessions) {
      for (const sample of samples) {
        const reading = readings.get(sample);
        sample.twdDeg = reading?.twdDeg ?? null;
        sample.twsKn = reading?.twsKn ?? null;
      }
    }
  };
}

/**
 * Returns the wind of each minute, measured from `windSessions`, or nothing if it is unknown, and
 * assigns it to the samples of `sessions`. If one session uses its records exactly, so does the fleet.
 */
export function* assignFleetWind(
  sessions: DownsampledSession[],
  windSessions: DownsampledSession[],
): Steps<WindPoint[]> {
  const exactRecords = sessions.find(
    ({ input }) => input.isWindExact && input.windRecords.length > 0,
  )?.input.windRecords;
  const records = exactRecords ?? mergeWindRecords(sessions);
  const resolveWind = createWindResolver(records);
  const minuteTs = listMinuteTs(sessions);
  const directions = exactRecords
    ? minuteTs.map((t) => ({ t, twdDeg: resolveWind(t)?.twdDeg ?? 0 }))
    : yield* measureDirections(windSessions, records, minuteTs);
  const fleetWindSeries = directions.map(({ t, twdDeg }) => ({
    t,
    twdDeg,
    twsKn: resolveWind(t)?.twsKn ?? null,
  }));
  if (fleetWindSeries.length === 0) return [];

  for (const { segments, samples } of sessions) {
    // `assignWind` treats an existing `twdDeg` as an instrument reading.
    for (const sample of samples) sample.twdDeg = null;
    yield* assignWind(segments, { windRecords: [], fleetWindSeries });
    yield;
  }
  return fleetWindSeries;
}
