import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import type { TackSide } from '../wind/types';
import { calculateSmoothedTwaDeg, classifyTackSide } from '../wind/windAngles';
import type { ManoeuvreType } from './types';

/** A heading this close to head to wind or to dead downwind belongs to neither side. */
const NEUTRAL_ZONE_DEG = 10;
const MIN_SIDE_DURATION_S = 10;

/** The boat's heading passing through the wind's axis. */
export interface Crossing {
  type: ManoeuvreType;
  fromSide: TackSide;
  /** The sample closest to the axis. */
  sample: Sample;
}

/** A period on one side. `durationS` excludes time in the neutral zone. */
interface SidePeriod {
  side: TackSide;
  firstIndex: number;
  lastIndex: number;
  durationS: number;
}

function calculateAngleToAxisDeg(twaDeg: number): number {
  const unsignedDeg = Math.abs(twaDeg);
  return unsignedDeg > 90 ? 180 - unsignedDeg : unsignedDeg;
}

function* findSidePeriods(segment: Sample[]): Steps<SidePeriod[]> {
  const periods: SidePeriod[] = [];
  let period: SidePeriod | undefined;
  for (let index = 0; index < segment.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const sample = segment[index];
    const twaDeg = calculateSmoothedTwaDeg(sample);
    if (twaDeg === null || calculateAngleToAxisDeg(twaDeg) < NEUTRAL_ZONE_DEG) continue;
    const side = classifyTackSide(twaDeg);
    if (period?.side === side) {
      period.lastIndex = index;
      period.durationS += sample.durationS;
    } else {
      period = { side, firstIndex: index, lastIndex: index, durationS: 0 };
      periods.push(period);
    }
  }
  return periods.filter(({ durationS }) => durationS >= MIN_SIDE_DURATION_S);
}

function findCrossings(samples: Sample[], fromSide: TackSide): Crossing[] {
  const angles = samples.flatMap((sample) => {
    const twaDeg = calculateSmoothedTwaDeg(sample);
    return twaDeg === null ? [] : [{ sample, twaDeg, side: classifyTackSide(twaDeg) }];
  });
  return angles.slice(1).flatMap((after, beforeIndex) => {
    const before = angles[beforeIndex];
    if (before.side !== fromSide || after.side === fromSide) return [];
    const type = Math.abs(after.twaDeg - before.twaDeg) < 180 ? 'tack' : 'gybe';
    const isBeforeCloser =
      calculateAngleToAxisDeg(before.twaDeg) < calculateAngleToAxisDeg(after.twaDeg);
    return [{ type, fromSide, sample: isBeforeCloser ? before.sample : after.sample }];
  });
}

/**
 * Returns the crossings of each change from one side to the other. There is at least one, and
 * more if the boat weaved about the wind's axis in between.
 */
export function* findSideChanges(segment: Sample[]): Steps<Crossing[][]> {
  const periods = yield* findSidePeriods(segment);
  return periods.slice(1).flatMap((next, previousIndex) => {
    const { side, lastIndex } = periods[previousIndex];
    if (side === next.side) return [];
    return [findCrossings(segment.slice(lastIndex, next.firstIndex + 1), side)];
  });
}

/** Returns the tack that the boat is on after the turn. */
export function getExitSide({ fromSide }: Pick<Crossing, 'fromSide'>): TackSide {
  return fromSide === 'port' ? 'starboard' : 'port';
}
