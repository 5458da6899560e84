import type { Sample } from '../analysis/types';
import { splitRuns } from '../track/timeSeries';
import type { TackSide } from '../wind/types';
import { calculateTwaDeg, classifyTackSide } from '../wind/windAngles';
import type { ManoeuvreType } from './types';

export interface SideChange {
  type: ManoeuvreType;
  fromSide: TackSide;
  crossing: Sample;
}

export function findSideChanges(segment: Sample[]): SideChange[] {
  const angles = segment
    .flatMap((sample) =>
      sample.smoothedHeadingDeg === null || sample.twdDeg === null
        ? []
        : [{ sample, twaDeg: calculateTwaDeg(sample.smoothedHeadingDeg, sample.twdDeg) }],
    )
    .map((angle, index) => ({ ...angle, index }));
  const holds = splitRuns(
    angles.filter(({ twaDeg }) => Math.abs(twaDeg) > 10 && Math.abs(twaDeg) < 170),
    (previous, next) => previous.twaDeg > 0 !== next.twaDeg > 0,
  ).filter((run) => run[run.length - 1].sample.t - run[0].sample.t >= 10_000);
  return holds.slice(1).flatMap(([next], holdIndex) => {
    const previous = holds[holdIndex][holds[holdIndex].length - 1];
    if (previous.twaDeg > 0 === next.twaDeg > 0) return [];
    const crossing =
      angles
        .slice(previous.index, next.index)
        .find(({ twaDeg }) => twaDeg > 0 === next.twaDeg > 0) ?? next;
    return [
      {
        type: Math.abs(crossing.twaDeg) < 90 ? 'tack' : 'gybe',
        fromSide: classifyTackSide(previous.twaDeg),
        crossing: crossing.sample,
      },
    ];
  });
}
