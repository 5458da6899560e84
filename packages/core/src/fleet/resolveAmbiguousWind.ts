import { mean, quantile } from 'simple-statistics';

import { calculateCircularMeanDeg, calculateSeparationDeg } from '../geometry';
import { findMinBy } from '../math';
import type { Sample } from '../track/sample';

const COURSE_BIN_DEG = 10;
const COURSE_BIN_COUNT = 360 / COURSE_BIN_DEG;
/** The bins from head to wind to close-hauled on each tack. */
const UPWIND_BIN_OFFSETS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];
/** High enough to ignore the time spent waiting for a start. */
const FULL_SPEED_QUANTILE = 0.9;
const MAX_UPWIND_SPEED_RATIO = 0.9;
const MAX_CANDIDATE_OFFSET_DEG = 60;
/** Fewer boats leave too many courses unsailed. */
const MIN_BOAT_COUNT = 4;

/** Returns the boats' full speed in the sector around each course that they sailed. */
function measureSectors(tracks: Sample[][]): { courseDeg: number; speedKn: number }[] {
  const bins = Array.from({ length: COURSE_BIN_COUNT }, (): number[] => []);
  for (const samples of tracks) {
    for (const { isSailing, cogDeg, sogKn } of samples) {
      if (!isSailing || cogDeg === null || sogKn === null) continue;
      bins[Math.round(cogDeg / COURSE_BIN_DEG) % COURSE_BIN_COUNT].push(sogKn);
    }
  }
  const speedsKn = bins.map((bin) => (bin.length > 0 ? quantile(bin, FULL_SPEED_QUANTILE) : null));
  return speedsKn.flatMap((_, index) => {
    const sectorSpeedsKn = UPWIND_BIN_OFFSETS.flatMap(
      (offset) => speedsKn.at((index + offset) % COURSE_BIN_COUNT) ?? [],
    );
    const isSailed = sectorSpeedsKn.length > UPWIND_BIN_OFFSETS.length / 2;
    return isSailed ? { courseDeg: index * COURSE_BIN_DEG, speedKn: mean(sectorSpeedsKn) } : [];
  });
}

/**
 * Estimates the wind when no single track shows it. Boats are slowest towards the wind, and for a few
 * boats that course only selects among their `candidateLists`. Returns null if it is still unclear.
 */
export function resolveAmbiguousWind(
  tracks: Sample[][],
  candidateLists: number[][],
): number | null {
  const sectors = measureSectors(tracks);
  if (sectors.length < COURSE_BIN_COUNT) return null;
  const slowest = findMinBy(sectors, ({ speedKn }) => speedKn);
  const getOffsetDeg = (directionDeg: number): number =>
    calculateSeparationDeg(directionDeg, slowest.courseDeg);
  const isClear = sectors
    .filter(({ courseDeg }) => getOffsetDeg(courseDeg) >= 90)
    .every(({ speedKn }) => slowest.speedKn < speedKn * MAX_UPWIND_SPEED_RATIO);
  if (isClear && tracks.length >= MIN_BOAT_COUNT) return slowest.courseDeg;

  const nearCandidatesDeg = candidateLists.flatMap(
    (candidatesDeg) =>
      candidatesDeg.find((twdDeg) => getOffsetDeg(twdDeg) <= MAX_CANDIDATE_OFFSET_DEG) ?? [],
  );
  return nearCandidatesDeg.length === tracks.length
    ? calculateCircularMeanDeg(nearCandidatesDeg)
    : null;
}
