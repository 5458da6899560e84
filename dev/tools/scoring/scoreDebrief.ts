import {
  createDebrief,
  findTimeInterval,
  interpolateValue,
  LOSS_CAUSES,
  roundToDecimals,
  selectRaceReport,
  type Debrief,
  type LossCause,
  type SessionReport,
  type TrackPoint,
} from '@luffline/core';
import { sampleCorrelation } from 'simple-statistics';

import { interpolateTrueTwdDeg, type Truth } from './truth';

export function listRaceDebriefs(report: SessionReport): Debrief[] {
  return report.races.map(({ id }) => createDebrief(selectRaceReport(report, id)).debrief);
}

export function isCovered({ losses, practice }: Debrief): boolean {
  return losses.length >= 2 && practice !== null;
}

export function getLostS({ losses }: Debrief, cause: LossCause): number {
  return losses.find((loss) => loss.cause === cause)?.lostS ?? 0;
}

/** Returns `points` as a boat with the truth file's wind instrument would have logged them. */
export function addTrueWind(points: TrackPoint[], truth: Truth): TrackPoint[] {
  return points.map((point) => {
    const { from, to, fraction } = findTimeInterval(truth.wind, point.t);
    const twsKn = from.twsKn && to.twsKn ? interpolateValue(from.twsKn, to.twsKn, fraction) : null;
    return { ...point, twdDeg: interpolateTrueTwdDeg(truth, point.t), twsKn };
  });
}

/** Returns Pearson's r between finishing time and the total loss, and each cause that a boat has. */
export function correlateWithFinish(
  boats: { debrief: Debrief; finishT: number }[],
): Record<string, number> {
  const finishTs = boats.map(({ finishT }) => finishT);
  const correlateLosses = (getLossS: (debrief: Debrief) => number): number =>
    roundToDecimals(
      sampleCorrelation(
        finishTs,
        boats.map(({ debrief }) => getLossS(debrief)),
      ),
      2,
    );
  const causes = LOSS_CAUSES.filter((cause) =>
    boats.some(({ debrief }) => getLostS(debrief, cause) > 0),
  );
  return Object.fromEntries([
    ['total', correlateLosses(({ total }) => total.lostS)],
    ...causes.map((cause) => [cause, correlateLosses((debrief) => getLostS(debrief, cause))]),
  ]);
}
