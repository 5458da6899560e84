import { median } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import {
  calculateCircularMeanDeg,
  METRES_PER_SECOND_PER_KN,
  normalizeDeg,
  normalizeSignedDeg,
} from '../geometry';
import type { Leg } from '../legs/types';
import type { Manoeuvre } from '../manoeuvres/types';
import { createChartIntervals } from '../track/chartIntervals';
import { calculateMean, calculateMeanHeadingDeg } from '../track/means';
import { sliceByTime, splitRuns } from '../track/timeSeries';
import type { ShiftAnalysis } from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';

export function analyzeShifts(
  samples: Sample[],
  legs: Leg[],
  manoeuvres: Manoeuvre[],
): ShiftAnalysis | null {
  const tacks = manoeuvres.filter(
    ({ type, turnAngleDeg }) => type === 'tack' && turnAngleDeg > 55 && turnAngleDeg < 130,
  );
  if (tacks.length === 0) return null;
  const tackingAngleDeg = median(tacks.map(({ turnAngleDeg }) => turnAngleDeg));
  const beats = legs.filter((leg) => leg.type === 'upwind' && sliceByTime(tacks, leg).length > 0);
  const readings = beats
    .flatMap((leg) =>
      splitRuns(
        sliceByTime(samples, leg).filter(({ isSteady }) => isSteady),
        (previous, next) => Math.floor(previous.t / 10_000) !== Math.floor(next.t / 10_000),
      ),
    )
    .map((run) => {
      const twaDeg = (Math.sign(run[0].twaDeg ?? 0) * tackingAngleDeg) / 2;
      return {
        t: run[0].t,
        twaDeg,
        sogKn: calculateMean(run, ({ sogKn }) => sogKn) ?? 0,
        twdDeg: normalizeDeg((calculateMeanHeadingDeg(run) ?? 0) - twaDeg),
      };
    });
  const meanTwdDeg = calculateCircularMeanDeg(readings.map(({ twdDeg }) => twdDeg));
  if (meanTwdDeg === null) return null;
  const calculateLiftedPct = (items: typeof readings): number | null =>
    calculateMean(items, ({ twdDeg, twaDeg }) =>
      normalizeSignedDeg(twdDeg - meanTwdDeg) * twaDeg < 0 ? 100 : 0,
    );
  return {
    meanTwdDeg,
    tackingAngleDeg,
    timeline: createChartIntervals(samples).map((interval) => {
      const twdDeg = calculateCircularMeanDeg(
        sliceByTime(readings, interval).map((reading) => reading.twdDeg),
      );
      return {
        t: interval.t,
        twdDeg,
        shiftDeg: twdDeg === null ? null : normalizeSignedDeg(twdDeg - meanTwdDeg),
      };
    }),
    liftedTackPct: calculateLiftedPct(readings),
    legGains: beats.map((leg) => ({
      legIndex: leg.index,
      liftedTackPct: calculateLiftedPct(sliceByTime(readings, leg)),
      gainM: sliceByTime(readings, leg).reduce(
        (totalM, { sogKn, twdDeg, twaDeg }) =>
          totalM +
          10 *
            METRES_PER_SECOND_PER_KN *
            (calculateVmgKn(sogKn, calculateTwaDeg(twdDeg + twaDeg, meanTwdDeg)) -
              calculateVmgKn(sogKn, twaDeg)),
        0,
      ),
    })),
  };
}
